import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/test-support';

import { CircleSettingsScreen } from './CircleSettingsScreen';

const invite = {
  id: 'invite-1',
  url: 'https://rowan.example.com/join/abc',
  expires_at: '2027-01-25T12:00:00Z',
  uses: 2,
};
const api = {
  'GET /circles/:circleId/invites': [invite],
  'GET /circles/:circleId/members': [{ user_id: 'user-2', role: 'owner', display_name: 'Rose' }],
};

it('shows the expiry and uses of an invite', async () => {
  renderScreen(<CircleSettingsScreen />, { api });

  expect(await screen.findByText('Works until 25 January · 2 people joined')).toBeOnTheScreen();
});

it('shares the invite in a message that names the circle', async () => {
  const { deviceServices } = renderScreen(<CircleSettingsScreen />, { api });
  const shareText = jest.spyOn(deviceServices.sharing, 'shareText');

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/“Smiths”.*\/join\/abc$/));
});

it('tells a contributor whom to ask for an invite', async () => {
  renderScreen(<CircleSettingsScreen />, { api, circle: { role: 'contributor' } });

  expect(await screen.findByText(/Ask Rose for a link/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete circle' })).toBeNull();
});
