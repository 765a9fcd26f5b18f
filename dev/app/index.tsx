import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { DeviceServices } from '@/services/device/types';

import { trackFontScale } from './standIns/fontScale';

/* eslint-disable @typescript-eslint/no-require-imports -- Native modules throw when a browser loads them. */
const deviceServices: DeviceServices =
  Platform.OS === 'web'
    ? require('./browserDeviceServices').browserDeviceServices
    : require('@/services/device/native').nativeDeviceServices;

if (Platform.OS === 'web') {
  trackFontScale();
}

registerRootComponent(() => <App deviceServices={deviceServices} />);
