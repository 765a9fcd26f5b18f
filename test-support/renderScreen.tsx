import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/navigation/AppProviders';
import { ToastHost } from '@/components/ui';
import { meKey } from '@/lib/queries/me';
import { circleListKey, queryClient } from '@/lib/queries/queryClient';
import { ActiveCircleContext, useOptionalActiveCircle } from '@/lib/session/activeCircle';
import { useSessionStore } from '@/lib/session/sessionStore';
import { setLocale } from '@/lib/stores/locale';
import type { CircleRead, UserRead } from '@/services/api';
import type { DeviceServices } from '@/services/device/types';

import { installFakeApi, type FakeApi, type FakeRoutes } from './fakeApi';
import { createFakeDeviceServices } from './fakes';
import { testCircle, testUser } from './session';

const DEFAULT_NOW = '2027-01-11T12:00:00Z';

type RenderOptions = {
  api?: FakeRoutes;
  user?: Partial<UserRead>;
  circle?: Partial<CircleRead>;
  deviceServices?: Partial<DeviceServices>;
  /** The ISO 8601 instant at which the fake timers start. */
  now?: string;
};

type RenderResult = {
  api: FakeApi;
  deviceServices: DeviceServices;
  /** Returns the current path and query: `/screen` at first, and `/` after going back. */
  getUrl: () => string;
};

/** Renders any route files with the app's providers, fake timers and a fake API. */
export function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  initialUrl: string,
  options: Pick<RenderOptions, 'api' | 'deviceServices' | 'now'>,
): RenderResult {
  jest.useFakeTimers({ now: new Date(options.now ?? DEFAULT_NOW) });
  const api = installFakeApi(options.api ?? {});
  const deviceServices = { ...createFakeDeviceServices(), ...options.deviceServices };
  const view = renderRouter(routes, {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders deviceServices={deviceServices}>{children}</AppProviders>
    ),
  });
  return { api, deviceServices, getUrl: view.getPathnameWithParams };
}

function ScreenLayout(): ReactElement {
  return (
    <ActiveCircleContext value={useOptionalActiveCircle() ?? testCircle}>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </ActiveCircleContext>
  );
}

/** Renders `element` as a pushed screen, for a signed-in user with an active circle. */
export function renderScreen(element: ReactElement, options: RenderOptions = {}): RenderResult {
  const user = { ...testUser, ...options.user };
  const circle = { ...testCircle, ...options.circle };
  jest.useFakeTimers({ now: new Date(options.now ?? DEFAULT_NOW) });
  queryClient.setQueryData(meKey, user);
  queryClient.setQueryData(circleListKey, [circle]);
  useSessionStore.setState({ status: 'signedIn', activeCircleId: circle.id });
  setLocale(user.locale);

  const routes = {
    _layout: { default: ScreenLayout, unstable_settings: { anchor: 'index' } },
    index: () => null,
    screen: () => element,
    '+not-found': () => null,
  };
  const api = { 'GET /me': user, 'GET /circles': [circle], ...options.api };
  return renderRoutes(routes, '/screen', { ...options, api });
}
