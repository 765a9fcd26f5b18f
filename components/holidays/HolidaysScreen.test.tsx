import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { HolidaysRead } from '@/services/api';
import { renderScreen } from '@/test-support';

import { HolidaysScreen } from './HolidaysScreen';

const READ_ROUTE = 'GET /circles/:circleId/holidays';
const UPDATE_ROUTE = 'PATCH /circles/:circleId/holidays';

const holidays: HolidaysRead = {
  holidays_on: false,
  country: 'GB',
  region: null,
  regions: [{ code: 'SCT', name: 'Scotland' }],
  year: 2027,
  items: [{ date: '2027-03-26', name: 'Good Friday' }],
  is_translated: true,
  can_edit: true,
};

function renderHolidays(overrides: Partial<HolidaysRead> = {}) {
  return renderScreen(<HolidaysScreen />, {
    api: {
      [READ_ROUTE]: { ...holidays, ...overrides },
      [UPDATE_ROUTE]: {},
      'GET /reference/countries': [{ code: 'GB', name: 'United Kingdom' }],
    },
  });
}

it('switches the holidays on', async () => {
  const { api } = renderHolidays();

  fireEvent.press(await screen.findByRole('switch'));

  await waitFor(() => expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({ holidays_on: true }));
});

it('lists the holidays of a newly chosen region', async () => {
  const { api } = renderHolidays();
  fireEvent.press(await screen.findByRole('button', { name: /^Region/ }));
  const items = [{ date: '2027-11-30', name: 'Saint Andrew’s Day' }];
  api.setRoutes({ [READ_ROUTE]: { ...holidays, region: 'SCT', items } });

  fireEvent.press(await screen.findByRole('radio', { name: 'Scotland' }));

  expect(await screen.findByText('Saint Andrew’s Day')).toBeOnTheScreen();
  expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({ region: 'SCT' });
});

it('shows a note for a country without data', async () => {
  renderHolidays({ items: [] });

  expect(await screen.findByText(/^We have no holidays for this country/)).toBeOnTheScreen();
});

it('explains why a contributor cannot change the settings', async () => {
  renderHolidays({ can_edit: false });

  expect(await screen.findByText(/^Only the owner or an editor/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
});
