import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  offlineFailure,
  renderScreen,
  testCircle,
  timeoutFailure,
  type FakeRequest,
} from '@/test-support';

import { NewCircleScreen } from './NewCircleScreen';

function echoCircle({ body }: FakeRequest) {
  return { ...testCircle, ...body };
}

function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText('What is it called?'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Create circle' }));
}

it('creates a circle of the chosen type and opens Home', async () => {
  const { api, getUrl } = renderScreen(<NewCircleScreen />, {
    api: { 'POST /circles': echoCircle, 'GET /circles': () => new Promise(() => {}) },
  });

  fireEvent.press(screen.getByRole('radio', { name: /^Work/ }));
  submitName(' Our team ');

  await waitFor(() => expect(getUrl()).toBe('/'));
  expect(api.getRequests('POST /circles')[0].body).toMatchObject({
    name: 'Our team',
    type: 'work',
  });
});

it.each([
  ['   ', 'Give your circle a name.'],
  ['x'.repeat(61), 'Use at most 60 characters.'],
])('rejects the name "%s"', async (name, expectedMessage) => {
  renderScreen(<NewCircleScreen />);

  submitName(name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the form when saving fails offline', async () => {
  renderScreen(<NewCircleScreen />, { api: { 'POST /circles': offlineFailure } });

  submitName('Smiths');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('What is it called?')).toHaveDisplayValue('Smiths');
});

it('retries with the same ID after a timeout', async () => {
  const { api } = renderScreen(<NewCircleScreen />, { api: { 'POST /circles': timeoutFailure } });
  submitName('Smiths');

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(api.getRequests('POST /circles')).toHaveLength(2));
  const [firstRequest, secondRequest] = api.getRequests('POST /circles');
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

it('renames a replayed circle when the name has changed since the first attempt', async () => {
  const { api } = renderScreen(<NewCircleScreen />, {
    api: { 'POST /circles': testCircle, 'PATCH /circles/:circleId': echoCircle },
  });

  submitName('Walkers');

  await waitFor(() => expect(api.getRequests('PATCH /circles/circle-1')).toHaveLength(1));
  expect(api.getRequests('PATCH /circles/circle-1')[0].body).toEqual({
    name: 'Walkers',
    type: 'family',
  });
});

it('asks before closing a changed form', async () => {
  const { getUrl } = renderScreen(<NewCircleScreen />);
  fireEvent.changeText(screen.getByLabelText('What is it called?'), 'Smiths');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  expect(getUrl()).toBe('/screen');
});
