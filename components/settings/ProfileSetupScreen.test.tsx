import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { offlineFailure, renderScreen, testUser, type FakeRoutes } from '@/test-support';

import { ProfileSetupScreen } from './ProfileSetupScreen';

function renderProfileSetup(api: FakeRoutes = {}) {
  return renderScreen(<ProfileSetupScreen />, {
    user: { display_name: null },
    api: {
      'GET /reference/countries': [
        { code: 'GB', name: 'United Kingdom' },
        { code: 'IE', name: 'Ireland' },
      ],
      'GET /reference/time-zones': [],
      'PATCH /me': testUser,
      ...api,
    },
  });
}

function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText('What is your name?'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

it("saves the name with the device's country, time zone and language", async () => {
  const { api } = renderProfileSetup();

  submitName('Anna');

  await waitFor(() => expect(api.getRequests('PATCH /me')).toHaveLength(1));
  expect(api.getRequests('PATCH /me')[0].body).toEqual({
    display_name: 'Anna',
    country: 'GB',
    time_zone: 'Europe/London',
    locale: 'en',
  });
});

it('saves a country chosen from the list', async () => {
  const { api } = renderProfileSetup();
  fireEvent.press(await screen.findByText('United Kingdom'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Ireland' }));

  submitName('Anna');

  await waitFor(() => expect(api.getRequests('PATCH /me')[0].body.country).toBe('IE'));
});

it('requires a name', async () => {
  renderProfileSetup();

  submitName('  ');

  expect(await screen.findByText('Please tell us your name.')).toBeOnTheScreen();
});

it('switches language as soon as one is chosen', async () => {
  renderProfileSetup();

  fireEvent.press(screen.getByRole('radio', { name: 'Русский' }));

  expect(await screen.findByLabelText('Как вас зовут?')).toBeOnTheScreen();
});

it('says so when the country list fails to load', async () => {
  renderProfileSetup({ 'GET /reference/countries': offlineFailure });

  expect(await screen.findByText(/^Countries and time zones/)).toBeOnTheScreen();
});
