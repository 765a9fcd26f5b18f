import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { offlineFailure, renderScreen, testUser } from '@/test-support';

import { SettingsScreen } from './SettingsScreen';
import { SignOutButton } from './SignOutButton';

const BANNER_TITLE = 'You could miss a birthday';

it('removes the no-channel banner once its button has turned e-mail on', async () => {
  renderScreen(<SettingsScreen />, { user: { email_on: false }, api: { 'PATCH /me': testUser } });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on e-mail' }));

  await waitFor(() => expect(screen.queryByText(BANNER_TITLE)).toBeNull());
});

it('shows no banner to a user with only Telegram', async () => {
  renderScreen(<SettingsScreen />, { user: { email_on: false, is_telegram_connected: true } });

  await screen.findByText('anna@example.com');

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

it('clears the device at sign-out even when the server is unreachable', async () => {
  await AsyncStorage.setItem('draft', 'A private memory');
  const { deviceServices } = renderScreen(<SignOutButton />, {
    api: { 'POST /auth/sign-out': offlineFailure },
  });
  await deviceServices.tokenStorage.writeToken('token-1');

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Yes, sign out' }));

  await waitFor(() => expect(deviceServices.sharing.deleteSharedFiles).toHaveBeenCalled());
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await deviceServices.tokenStorage.readToken()).toBeNull();
});
