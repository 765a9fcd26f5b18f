import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createApiFailure, renderScreen, type FakeRequest, type FakeRoutes } from '@/test-support';
import { createTestDateEvent, createTestOccurrence } from '@/test-support/createTestDate';

import { DatesScreen } from './DatesScreen';

const OCCURRENCES_ROUTE = 'GET /circles/:circleId/occurrences';
const occurrences = [
  createTestOccurrence({
    event_id: 'rose',
    date: '2027-01-11',
    kind: 'birthday',
    label: 'Rose turns 90',
  }),
  createTestOccurrence({
    event_id: 'wedding',
    date: '2027-01-14',
    kind: 'anniversary',
    label: 'Helen & David',
    detail: '40th anniversary',
  }),
  createTestOccurrence({ event_id: 'visit', date: '2026-12-01', label: 'Visit' }),
];

function listOccurrences({ query }: FakeRequest) {
  return occurrences.filter(({ date }) => date >= query.from_date && date <= query.to_date);
}

function renderDates(api: FakeRoutes = {}) {
  return renderScreen(<DatesScreen />, {
    api: {
      [OCCURRENCES_ROUTE]: listOccurrences,
      'GET /circles/:circleId/dates': [],
      'GET /reference/countries': [],
      ...api,
    },
  });
}

it('lists today once, in the agenda, and counts down to the next date', async () => {
  renderDates();

  expect(await screen.findByText('Rose turns 90')).toBeOnTheScreen();
  expect(screen.getByText('40th anniversary · in 3 days')).toBeOnTheScreen();
});

it('shows only the kind of the selected filter', async () => {
  renderDates();
  await screen.findByText('Rose turns 90');

  fireEvent.press(screen.getByRole('radio', { name: 'Anniversaries' }));

  expect(screen.getByText('Helen & David')).toBeOnTheScreen();
  expect(screen.queryByText('Rose turns 90')).not.toBeOnTheScreen();
});

it('shows the agenda of a past month', async () => {
  renderDates();

  fireEvent.press(await screen.findByRole('button', { name: 'Previous month' }));

  expect(await screen.findByText('Visit')).toBeOnTheScreen();
});

it('starts an event on a selected empty day', async () => {
  const { getUrl } = renderDates();

  fireEvent.press(await screen.findByRole('radio', { name: 'Wednesday, 20 January' }));
  fireEvent.press(screen.getByRole('button', { name: /^Nothing on this day/ }));

  await waitFor(() => expect(getUrl()).toBe('/date/new?kind=event&date=2027-01-20'));
});

it('lists an event that no longer occurs', async () => {
  const event = createTestDateEvent({ title: 'Graduation', next_occurrences: [] });
  renderDates({ 'GET /circles/:circleId/dates': [event] });

  expect(await screen.findByText('Graduation')).toBeOnTheScreen();
});

it('offers to add the first date', async () => {
  renderDates({ [OCCURRENCES_ROUTE]: [] });

  expect(await screen.findByText('No dates yet')).toBeOnTheScreen();
});

it('loads after a retry', async () => {
  const { api } = renderDates({ [OCCURRENCES_ROUTE]: createApiFailure(500, 'internal_error') });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.setRoutes({ [OCCURRENCES_ROUTE]: listOccurrences });

  fireEvent.press(retryButton);

  expect(await screen.findByText('Rose turns 90')).toBeOnTheScreen();
});
