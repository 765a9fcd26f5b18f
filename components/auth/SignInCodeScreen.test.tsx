import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createApiFailure, renderScreen, testUser, type FakeRoutes } from '@/test-support';

import { SignInCodeScreen } from './SignInCodeScreen';

function renderCodeScreen(api: FakeRoutes = {}) {
  return renderScreen(<SignInCodeScreen email="anna@example.com" />, { api });
}

function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Your code'), code);
}

it('verifies the code at its sixth digit and stores the token', async () => {
  const { api, deviceServices } = renderCodeScreen({
    'POST /auth/verify': { token: 'token-1', user: testUser },
  });

  enterCode('012345');

  await waitFor(async () =>
    expect(await deviceServices.tokenStorage.readToken('token')).toBe('token-1'),
  );
  expect(api.getRequests('POST /auth/verify')[0].body).toEqual({
    email: 'anna@example.com',
    code: '012345',
  });
});

it.each([
  ['code_wrong', /Check it and try again/],
  ['code_expired', /has expired/],
  ['too_many_attempts', /Too many wrong tries/],
])('shows %s inline', async (code, expectedMessage) => {
  renderCodeScreen({ 'POST /auth/verify': createApiFailure(422, 'validation_failed', { code }) });

  enterCode('012345');

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});

it('spends no attempt on an incomplete code', () => {
  const { api } = renderCodeScreen();
  enterCode('012');

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(screen.getByText('Enter all 6 digits.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/verify')).toEqual([]);
});

it('offers no resend during the first 30 seconds', async () => {
  renderCodeScreen();

  await act(() => jest.advanceTimersByTimeAsync(29_000));

  expect(screen.getByText('You can ask for a new code in 1 s')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

it('restarts the delay after a resend', async () => {
  renderCodeScreen({ 'POST /auth/request': null });
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('You can ask for a new code in 30 s')).toBeOnTheScreen();
});
