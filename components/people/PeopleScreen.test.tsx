import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createApiFailure, renderScreen, type FakeRoutes } from '@/test-support';
import { createTestPerson } from '@/test-support/createTestPerson';

import { PeopleScreen } from './PeopleScreen';

const LIST = 'GET /circles/:circleId/people';

const people = [
  createTestPerson({ id: 'semyon', first_name: 'Семён', last_name: null }),
  createTestPerson({ id: 'leo', first_name: 'Leo', kinship_label: 'son' }),
  createTestPerson({ id: 'george', first_name: 'George', is_deceased: true }),
];

function renderPeople(api: FakeRoutes = {}) {
  const birthday = {
    event_id: 'event',
    date: '2027-01-19',
    kind: 'birthday',
    label: 'Leo turns 7',
    person_id: 'leo',
  };
  return renderScreen(<PeopleScreen />, {
    api: { [LIST]: people, 'GET /circles/:circleId/occurrences': [birthday], ...api },
  });
}

it('shows how soon a birthday is', async () => {
  renderPeople();

  expect(
    await screen.findByRole('button', { name: 'Leo Smith, Son, In 8 days' }),
  ).toBeOnTheScreen();
});

it('finds Семён by "семен"', async () => {
  renderPeople();

  fireEvent.changeText(await screen.findByLabelText('Search by name'), 'семен');

  await waitFor(() => expect(screen.queryByText('Leo Smith')).toBeNull());
  expect(screen.getByText('Семён')).toBeOnTheScreen();
});

it('lists only people who have died under Remembered', async () => {
  renderPeople();

  fireEvent.press(await screen.findByRole('radio', { name: 'Remembered · 1' }));

  expect(await screen.findByText('George Smith')).toBeOnTheScreen();
  expect(screen.queryByText('Leo Smith')).toBeNull();
});

it('finds a person outside the selected filter', async () => {
  renderPeople();
  fireEvent.press(await screen.findByRole('radio', { name: 'Remembered · 1' }));

  fireEvent.changeText(screen.getByLabelText('Search by name'), 'leo');

  expect(await screen.findByText('Leo Smith')).toBeOnTheScreen();
});

it('offers to add the name that a search did not find', async () => {
  const { getUrl } = renderPeople();
  fireEvent.changeText(await screen.findByLabelText('Search by name'), 'Zoe');

  fireEvent.press(await screen.findByText('Add a person'));

  expect(getUrl()).toContain('name=Zoe');
});

it('loads the list on retry after a server error', async () => {
  const { api } = renderPeople({ [LIST]: createApiFailure(500, 'internal_error') });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  api.setRoutes({ [LIST]: people });
  fireEvent.press(retryButton);

  expect(await screen.findByText('Leo Smith')).toBeOnTheScreen();
});
