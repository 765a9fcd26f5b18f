import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveStoryDraft, useStoryDraftsStore } from '@/lib/stores/storyDrafts';
import { renderScreen, testUser } from '@/test-support';
import { toStoryFormValues } from '@/utils/storyForm';

import { SettingsScreen } from './SettingsScreen';
import { SignOutButton } from './SignOutButton';

const BANNER_TITLE = 'You could miss a birthday';

beforeEach(() => useStoryDraftsStore.setState({ drafts: {} }));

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

it('clears the device at sign-out, and sets the token aside for revocation', async () => {
  await AsyncStorage.setItem('draft', 'A private memory');
  const { tokenStorage, photoPicker } = renderScreen(<SignOutButton />).deviceServices;
  const deleteAllPhotos = jest.spyOn(photoPicker, 'deleteAllPhotos');
  await tokenStorage.writeToken('token', 'token-1');

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Yes, sign out' }));

  await waitFor(() => expect(deleteAllPhotos).toHaveBeenCalled());
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await tokenStorage.readToken('token')).toBeNull();
  expect(await tokenStorage.readToken('signedOutToken')).toBe('token-1');
});

it('names the drafts that signing out would delete', async () => {
  const values = toStoryFormValues({ title: 'The missed train' });
  saveStoryDraft({ target: { circleId: 'circle-1' }, recordId: 'story-1', isAuthor: true, values });
  renderScreen(<SignOutButton />);

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText('The missed train')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete drafts and sign out' })).toBeOnTheScreen();
});
