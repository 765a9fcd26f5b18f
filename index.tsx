import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { nativeDeviceServices } from '@/services/device/native';

registerRootComponent(() => <App deviceServices={nativeDeviceServices} />);
