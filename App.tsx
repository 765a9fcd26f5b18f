import './global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/navigation/AppProviders';
import { registerDeviceListeners } from '@/lib/queries/deviceListeners';
import type { DeviceServices } from '@/services/device/types';

const routes = require.context('./app');

registerDeviceListeners();

export function App({ deviceServices }: { deviceServices: DeviceServices }): ReactElement {
  return (
    <AppProviders deviceServices={deviceServices}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
