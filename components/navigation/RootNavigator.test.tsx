import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { cacheUser } from '@/lib/queries/me';
import { setActiveCircleId } from '@/lib/session/sessionStore';
import {
  createApiFailure,
  offlineFailure,
  renderRoutes,
  testCircle,
  testUser,
  type FakeRoutes,
} from '@/test-support';
import { createFakeTokenStorage } from '@/test-support/fakes/tokenStorage';

import { CircleNavigator } from './CircleNavigator';
import { CrashScreen } from './CrashScreen';
import { NotFoundScreen } from './NotFoundScreen';
import { RootNavigator } from './RootNavigator';
import { GroupStack } from './GroupStack';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));

const routes = {
  _layout: { default: RootNavigator, ErrorBoundary: CrashScreen },
  '(auth)/_layout': () => <GroupStack firstRoute="sign-in" />,
  '(auth)/sign-in': () => null,
  '(account)/_layout': () => <GroupStack firstRoute="circles" />,
  '(account)/circles': () => null,
  '(circle)/_layout': CircleNavigator,
  '(circle)/(tabs)/_layout': () => <GroupStack firstRoute="people" />,
  '(circle)/(tabs)/people': () => null,
  'profile-setup': () => null,
  '+not-found': NotFoundScreen,
};

async function startApp({
  token = 'token-1',
  signedOutToken = '',
  url = '/people',
  api = {} as FakeRoutes,
}) {
  const tokenStorage = createFakeTokenStorage();
  await tokenStorage.writeToken('token', token);
  await tokenStorage.writeToken('signedOutToken', signedOutToken);
  return renderRoutes(routes, url, {
    api: { 'GET /me': testUser, 'GET /circles': [testCircle], ...api },
    deviceServices: { tokenStorage },
  });
}

it('opens sign-in without a token', async () => {
  const { getUrl } = await startApp({ token: '' });

  await waitFor(() => expect(getUrl()).toBe('/sign-in'));
});

it('opens profile setup for a user without a display name', async () => {
  const { getUrl } = await startApp({ api: { 'GET /me': { ...testUser, display_name: null } } });

  await waitFor(() => expect(getUrl()).toBe('/profile-setup'));
});

it('opens Circles when the user has left the last active circle', async () => {
  setActiveCircleId('former-circle');

  const { getUrl } = await startApp({});

  await waitFor(() => expect(getUrl()).toBe('/circles'));
});

it('deletes the token and the cached records when the server rejects the token', async () => {
  await cacheUser(testUser);

  const { deviceServices } = await startApp({
    api: { 'GET /circles': createApiFailure(401, 'unauthorized') },
  });

  await waitFor(() => expect(deviceServices.sharing.deleteSharedFiles).toHaveBeenCalled());
  expect(screen.getByText(/signed out/)).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toEqual(['rowan.dataOwnerId']);
  expect(await deviceServices.tokenStorage.readToken('token')).toBeNull();
});

it('keeps the session when the server rejects the token of an earlier session', async () => {
  const { deviceServices, getUrl } = await startApp({
    signedOutToken: 'token-0',
    api: { 'POST /auth/sign-out': createApiFailure(401, 'unauthorized') },
  });
  const { readToken } = deviceServices.tokenStorage;

  await waitFor(async () => expect(await readToken('signedOutToken')).toBeNull());

  await waitFor(() => expect(getUrl()).toBe('/circles'));
  expect(await readToken('token')).toBe('token-1');
});

it('opens sign-in when the stored token cannot be read', async () => {
  const tokenStorage = createFakeTokenStorage();
  jest.spyOn(tokenStorage, 'readToken').mockRejectedValueOnce(new Error('Could not decrypt.'));

  const { getUrl } = renderRoutes(routes, '/people', { deviceServices: { tokenStorage } });

  await waitFor(() => expect(getUrl()).toBe('/sign-in'));
});

it('offers a retry when the user is neither cached nor reachable', async () => {
  const { api, getUrl } = await startApp({ api: { 'GET /me': offlineFailure } });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.setRoutes({ 'GET /me': testUser });

  fireEvent.press(retryButton);

  await waitFor(() => expect(getUrl()).toBe('/circles'));
});

it('leads a signed-out user from an unknown link to sign-in', async () => {
  const { getUrl } = await startApp({ token: '', url: '/no-such-page' });

  fireEvent.press(await screen.findByRole('button', { name: 'Go to the start' }));

  await waitFor(() => expect(getUrl()).toBe('/sign-in'));
});

it('shows the error boundary when rendering fails', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await startApp({ api: { 'GET /circles': { unexpected: 'shape' } } });

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});
