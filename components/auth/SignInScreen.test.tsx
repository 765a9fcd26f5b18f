import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { clearSentCode, useSentCodeStore } from '@/lib/stores/sentCode';
import { createApiFailure, offlineFailure, renderScreen } from '@/test-support';

import { SignInScreen } from './SignInScreen';

beforeEach(clearSentCode);

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Your e-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

it('requests a code for the normalized address and opens code entry', async () => {
  const { api, getUrl } = renderScreen(<SignInScreen />, { api: { 'POST /auth/request': null } });

  submitEmail(' Anna@Example.com ');

  await waitFor(() => expect(getUrl()).toContain('/sign-in-code'));
  expect(api.getRequests('POST /auth/request')[0].body).toEqual({
    email: 'anna@example.com',
    locale: 'en',
  });
});

it('rejects a malformed address without a request', async () => {
  const { api } = renderScreen(<SignInScreen />);

  submitEmail('anna');

  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/request')).toEqual([]);
});

it('keeps the address when the server is unreachable', async () => {
  renderScreen(<SignInScreen />, { api: { 'POST /auth/request': offlineFailure } });

  submitEmail('anna@example.com');

  expect(await screen.findByText(/^You.re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your e-mail')).toHaveDisplayValue('anna@example.com');
});

it('shows a field error from the server at the field', async () => {
  const failure = createApiFailure(422, 'validation_failed', { email: 'invalid' });
  renderScreen(<SignInScreen />, { api: { 'POST /auth/request': failure } });

  submitEmail('anna@example.test');

  expect(await screen.findByText('Please check this.')).toBeOnTheScreen();
});

it('does not offer to enter a code that has expired', () => {
  useSentCodeStore.setState({
    email: 'anna@example.com',
    expiresAt: Date.parse('2027-01-11T11:59Z'),
  });

  renderScreen(<SignInScreen />, { now: '2027-01-11T12:00Z' });

  expect(screen.queryByRole('button', { name: 'Enter the code' })).toBeNull();
});
