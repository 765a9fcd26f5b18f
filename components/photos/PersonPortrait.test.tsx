import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/test-support';
import { createTestPerson } from '@/test-support/createTestPerson';
import { createFakePhotoPicker } from '@/test-support/fakes/photoPicker';

import { PersonPortrait } from './PersonPortrait';

const SET_PORTRAIT = 'PUT /circles/:circleId/people/:personId/portrait';

it('uploads a picked photo as the portrait', async () => {
  const { api } = renderScreen(<PersonPortrait person={createTestPerson()} />, {
    api: { 'POST /circles/:circleId/photos': { id: 'photo-1' }, [SET_PORTRAIT]: null },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Add a portrait' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Choose from your photos' }));

  expect(await screen.findByText('Portrait saved')).toBeOnTheScreen();
  expect(api.getRequests(SET_PORTRAIT)[0].body).toEqual({ photo_id: 'photo-1' });
});

it('leads to the settings when the camera is denied', async () => {
  const photoPicker = createFakePhotoPicker();
  photoPicker.pickPhotos.mockResolvedValue({ status: 'cameraDenied' });
  renderScreen(<PersonPortrait person={createTestPerson()} />, { deviceServices: { photoPicker } });

  fireEvent.press(screen.getByRole('button', { name: 'Add a portrait' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Take a photo/ }));

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('offers no change to a member who cannot edit the person', () => {
  renderScreen(<PersonPortrait person={createTestPerson({ can_edit: false })} />);

  expect(screen.queryByRole('button')).toBeNull();
});
