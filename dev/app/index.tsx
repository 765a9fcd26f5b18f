import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { deviceServices } from './deviceServices';

registerRootComponent(() => <App deviceServices={deviceServices} />);
