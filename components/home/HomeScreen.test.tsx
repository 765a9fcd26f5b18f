import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { translators } from '@/lib/i18n';
import type { CircleRead } from '@/services/api';
import { renderScreen } from '@/test-support';
import { createTestPerson } from '@/test-support/createTestPerson';

import { HomeScreen } from './HomeScreen';

const birthday = {
  event_id: 'event',
  date: '2027-01-11',
  kind: 'birthday',
  label: 'Rose turns 90',
  detail: 'Birthday',
  person_id: 'rose',
  kinship_label: 'grandma',
};
const holiday = { event_id: null, date: '2027-01-20', kind: 'holiday', label: 'Bank holiday' };

function renderHome(
  occurrences: object[],
  people = [createTestPerson()],
  circle?: Partial<CircleRead>,
) {
  return renderScreen(<HomeScreen />, {
    circle,
    api: {
      'GET /circles/:circleId/occurrences': occurrences,
      'GET /circles/:circleId/people': people,
    },
  });
}

it('opens the person from today’s birthday', async () => {
  const { getUrl } = renderHome([birthday]);

  fireEvent.press(await screen.findByText('today · Your grandma'));

  expect(getUrl()).toBe('/person/rose');
});

it('drops a cached birthday once its day has passed', async () => {
  renderHome([birthday]);
  await screen.findByText('Rose turns 90');

  jest.setSystemTime(new Date('2027-01-13T00:00:00Z'));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.queryByText('Rose turns 90')).toBeNull();
});

it('reveals the rows after the eighth on request', async () => {
  const occurrences = Array.from({ length: 10 }, (_, index) => ({
    ...holiday,
    label: `Holiday ${index + 1}`,
  }));
  renderHome(occurrences);

  fireEvent.press(await screen.findByRole('button', { name: 'Show 2 more' }));

  expect(screen.getByText('Holiday 10')).toBeOnTheScreen();
});

it('shows the empty state when a circle has only public holidays', async () => {
  renderHome([holiday], []);

  expect(await screen.findByText('Whose birthday do you never want to miss?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite your family' })).toBeOnTheScreen();
});

it('offers no invite to a contributor', async () => {
  renderHome([], [], { role: 'contributor' });

  await screen.findByRole('button', { name: 'Add a person' });

  expect(screen.queryByText('Invite your family')).toBeNull();
});

it('opens the story editor after the add sheet has closed', async () => {
  const { getUrl } = renderHome([birthday]);
  fireEvent.press(await screen.findByRole('button', { name: 'Add' }));

  fireEvent.press(await screen.findByRole('button', { name: 'A story' }));

  await waitFor(() => expect(getUrl()).toBe('/story/new'));
});

it('warns a user who has no reminder channel', async () => {
  renderScreen(<HomeScreen />, { user: { email_on: false, is_telegram_connected: false } });

  expect(await screen.findByText(translators.en('settings.noChannel.title'))).toBeOnTheScreen();
});
