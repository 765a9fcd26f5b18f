import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { DeviceServices } from '@/services/device/types';

/* eslint-disable @typescript-eslint/no-require-imports -- Native modules throw when a browser loads them. */
const deviceServices: DeviceServices =
  Platform.OS === 'web'
    ? require('./browserDeviceServices').browserDeviceServices
    : require('@/services/device/native').nativeDeviceServices;

registerRootComponent(() => <App deviceServices={deviceServices} />);
