import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createApiFailure, offlineFailure, renderScreen, type FakeRoutes } from '@/test-support';
import { createTestDateEvent } from '@/test-support/createTestDate';

import { DateScreen } from './DateScreen';

const EVENT_PATH = '/circles/:circleId/dates/:eventId';

function renderDate(overrides: Parameters<typeof createTestDateEvent>[0], api: FakeRoutes = {}) {
  return renderScreen(<DateScreen eventId="picnic" />, {
    api: {
      [`GET ${EVENT_PATH}`]: createTestDateEvent(overrides),
      'GET /circles/:circleId/people': [],
      'GET /circles/:circleId/relations': [],
      'GET /reference/time-zones': [],
      ...api,
    },
  });
}

it('describes the rule and the reminders in plain words', async () => {
  renderDate({});

  expect(await screen.findByText('Last Sunday of May')).toBeOnTheScreen();
  expect(screen.getByText('3 days before, on the day')).toBeOnTheScreen();
});

it('lets a member without edit rights mute the date', async () => {
  const { api } = renderDate({ can_edit: false }, { [`PUT ${EVENT_PATH}/mute`]: {} });
  const muteSwitch = await screen.findByRole('switch', { name: /^Mute for me/ });
  api.setRoutes({ [`GET ${EVENT_PATH}`]: createTestDateEvent({ is_muted: true }) });

  fireEvent.press(muteSwitch);

  await waitFor(() => expect(api.getRequests(`PUT ${EVENT_PATH}/mute`)).toHaveLength(1));
  await waitFor(() => expect(muteSwitch).toBeChecked());
});

it('leaves the date unmuted when muting fails offline', async () => {
  renderDate({}, { [`PUT ${EVENT_PATH}/mute`]: offlineFailure });

  fireEvent.press(await screen.findByRole('switch', { name: /^Mute for me/ }));

  await screen.findByText(/offline/);
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
});

it('explains why a contributor cannot edit', async () => {
  renderDate({ can_edit: false });

  expect(await screen.findByText(/^Only the member who added this/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

it('does not offer to delete a birthday', async () => {
  renderDate({ kind: 'birthday', person_id: 'rose' });

  await screen.findByRole('button', { name: 'Edit' });

  expect(screen.queryByRole('button', { name: 'Delete date' })).not.toBeOnTheScreen();
});

it('restores a deleted date on undo', async () => {
  const restoreRoute = `POST ${EVENT_PATH}/restore`;
  const { api } = renderDate({}, { [`DELETE ${EVENT_PATH}`]: {}, [restoreRoute]: {} });
  fireEvent.press(await screen.findByRole('button', { name: 'Delete date' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Date restored')).toBeOnTheScreen();
  expect(api.getRequests(restoreRoute)).toHaveLength(1);
});

it('says that a deleted date is gone', async () => {
  renderDate({}, { [`GET ${EVENT_PATH}`]: createApiFailure(404, 'not_found') });

  expect(await screen.findByText('This date isn’t here any more')).toBeOnTheScreen();
});
