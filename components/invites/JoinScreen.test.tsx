import { fireEvent, screen } from '@testing-library/react-native';

import { createApiFailure, offlineFailure, renderScreen } from '@/test-support';

import { JoinScreen } from './JoinScreen';

const preview = {
  circle_id: 'circle-2',
  circle_name: 'Walkers',
  circle_type: 'family',
  inviter_name: 'Rose',
  is_member: false,
};
const inviteGone = createApiFailure(410, 'invite_invalid');

it('shows the circle and the inviter', async () => {
  renderScreen(<JoinScreen token="abc" />, { api: { 'GET /invites/abc': preview } });

  expect(await screen.findByText('Rose invites you to')).toBeOnTheScreen();
  expect(screen.getByText('Walkers')).toBeOnTheScreen();
});

it('explains an invite that is revoked while it is on screen', async () => {
  const { api } = renderScreen(<JoinScreen token="abc" />, {
    api: { 'GET /invites/abc': preview },
  });
  const joinButton = await screen.findByRole('button', { name: 'Join circle' });
  api.setRoutes({ 'GET /invites/abc': inviteGone, 'POST /invites/abc/accept': inviteGone });

  fireEvent.press(joinButton);

  expect(await screen.findByText(/Ask the person who invited you/)).toBeOnTheScreen();
});

it('does not call an invite invalid when the device is offline', async () => {
  renderScreen(<JoinScreen token="abc" />, { api: { 'GET /invites/abc': offlineFailure } });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
