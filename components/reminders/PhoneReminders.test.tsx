import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReminderChannels } from '@/components/settings/ReminderChannels';
import { clearSession } from '@/lib/session/sessionStore';
import { offlineFailure, renderScreen, testUser } from '@/test-support';
import { createFakePushGateway } from '@/test-support/fakes/pushGateway';

import { PhoneReminders } from './PhoneReminders';

const SCHEDULE_ROUTE = 'GET /me/reminder-schedule';

const roseReminder = {
  circle_id: 'circle-1',
  event_id: 'event-1',
  send_at: '2027-01-14T09:00:00Z',
  title: 'Rose turns 90 today',
  body: 'Birthday · Thursday 14 January · Smiths',
};
const leoReminder = { ...roseReminder, event_id: 'event-2', title: 'Leo turns 7 today' };

async function renderWithPhoneOn(schedule = [roseReminder]) {
  const pushGateway = createFakePushGateway();
  const view = renderScreen(
    <>
      <ReminderChannels />
      <PhoneReminders />
    </>,
    {
      deviceServices: { pushGateway },
      api: { [SCHEDULE_ROUTE]: schedule, 'PATCH /me': testUser, 'POST /me/test-reminder': [] },
    },
  );
  fireEvent.press(screen.getByRole('switch', { name: /^On this phone/ }));
  await waitFor(() => expect(pushGateway.messages).not.toEqual([]));
  return { ...view, pushGateway, getTitles: () => pushGateway.messages.map(({ title }) => title) };
}

it('schedules the future reminders in the server’s words', async () => {
  const pastReminder = { ...leoReminder, send_at: '2027-01-11T09:00:00Z' };

  const { pushGateway } = await renderWithPhoneOn([pastReminder, roseReminder]);

  expect(pushGateway.messages).toEqual([
    {
      title: 'Rose turns 90 today',
      body: 'Birthday · Thursday 14 January · Smiths',
      sendAt: new Date('2027-01-14T09:00:00Z'),
      link: { circleId: 'circle-1', path: '/date/event-1' },
    },
  ]);
});

it('replaces the schedule after a write', async () => {
  const { api, getTitles } = await renderWithPhoneOn();
  api.setRoutes({ [SCHEDULE_ROUTE]: [leoReminder] });

  fireEvent.press(screen.getByRole('switch', { name: /^By e-mail,/ }));

  await waitFor(() => expect(getTitles()).toEqual(['Leo turns 7 today']));
});

it('replaces the schedule when the app returns to the foreground', async () => {
  const { api, getTitles } = await renderWithPhoneOn();
  api.setRoutes({ [SCHEDULE_ROUTE]: [roseReminder, leoReminder] });

  act(() => focusManager.onFocus());

  await waitFor(() => expect(getTitles()).toEqual(['Rose turns 90 today', 'Leo turns 7 today']));
});

it('keeps the schedule when the app opens offline', async () => {
  const { api, getTitles } = await renderWithPhoneOn();
  api.setRoutes({ [SCHEDULE_ROUTE]: offlineFailure });

  act(() => focusManager.onFocus());
  await waitFor(() => expect(api.getRequests(SCHEDULE_ROUTE)).toHaveLength(2));

  expect(getTitles()).toEqual(['Rose turns 90 today']);
});

it('cancels the schedule when the switch is turned off', async () => {
  const { getTitles } = await renderWithPhoneOn();

  fireEvent.press(screen.getByRole('switch', { name: /^On this phone/ }));

  await waitFor(() => expect(getTitles()).toEqual([]));
});

it('cancels the schedule at sign-out', async () => {
  const { deviceServices, getTitles } = await renderWithPhoneOn();
  screen.unmount();

  await clearSession(deviceServices);

  expect(getTitles()).toEqual([]);
});

it('shows the test reminder at once', async () => {
  const { getTitles } = await renderWithPhoneOn();

  fireEvent.press(screen.getByRole('button', { name: 'Send me a test reminder' }));

  await waitFor(() => expect(getTitles()).toContain('Your reminders work'));
});

it('opens the date of a tapped notification', async () => {
  const { pushGateway, getUrl } = await renderWithPhoneOn();

  act(() => pushGateway.tapMessage(0));

  expect(decodeURIComponent(getUrl())).toContain('/open?circleId=circle-1&path=/date/event-1');
});
