import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DeviceServicesContext } from '@/lib/deviceServices';
import { queryClient } from '@/lib/queries/queryClient';
import type { DeviceServices } from '@/services/device/types';

type AppProvidersProps = { deviceServices: DeviceServices; children: ReactNode };

export function AppProviders({ deviceServices, children }: AppProvidersProps): ReactElement {
  return (
    <DeviceServicesContext value={deviceServices}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </DeviceServicesContext>
  );
}
