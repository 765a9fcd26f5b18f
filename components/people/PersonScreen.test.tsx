import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import type { PersonRead } from '@/services/api';
import { createApiFailure, renderScreen } from '@/test-support';
import { createTestPerson } from '@/test-support/createTestPerson';

import { PersonScreen } from './PersonScreen';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn().mockResolvedValue(true),
}));

const READ = 'GET /circles/:circleId/people/:personId';
const DELETE = 'DELETE /circles/:circleId/people/:personId';
const RESTORE = 'POST /circles/:circleId/people/:personId/restore';

function renderPerson(overrides: Partial<PersonRead> = {}, now?: string) {
  const person = createTestPerson(overrides);
  return renderScreen(<PersonScreen personId={person.id} />, {
    now,
    api: { [READ]: person, [DELETE]: null, [RESTORE]: { person, skipped_relation_count: 0 } },
  });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('shows the kinship label, the name at birth and today’s age', async () => {
  renderPerson({
    kinship_label: 'grandma',
    birth_last_name: 'Walker',
    birth: { precision: 'day', year: 1937, month: 1, day: 11 },
  });

  expect(await screen.findByText('Your grandma · born Walker')).toBeOnTheScreen();
  expect(screen.getByText('11 January 1937 · 90 today')).toBeOnTheScreen();
});

it('shows an approximate year with an approximate age', async () => {
  renderPerson({ birth: { precision: 'approx_year', year: 1934 } }, '2025-06-01T12:00:00Z');

  expect(await screen.findByText('around 1934 · ≈91 years old')).toBeOnTheScreen();
});

it('shows the age at death and no congratulation on the birthday', async () => {
  renderPerson({
    is_deceased: true,
    birth: { precision: 'day', year: 1930, month: 1, day: 11 },
    death: { precision: 'day', year: 2010, month: 6, day: 1 },
  });

  expect(await screen.findByText('11 January 1930 – 1 June 2010 · aged 80')).toBeOnTheScreen();
  expect(screen.queryByText(/today/)).toBeNull();
});

it('dials only the number in the phone field', async () => {
  renderPerson({ phone: '+44 (20) 7946-0958 ext. 12' });

  await pressButton('Call');

  expect(openURL).toHaveBeenCalledWith('tel:+442079460958');
});

it('explains why a contributor cannot edit another member’s person', async () => {
  const { getUrl } = renderPerson({ can_edit: false });

  await pressButton('More actions');
  await pressButton('Edit details');

  expect(await screen.findByText(/Ask the circle’s owner/)).toBeOnTheScreen();
  expect(getUrl()).toBe('/screen');
});

it('leaves the screen after deleting and restores the person on Undo', async () => {
  const { api, getUrl } = renderPerson();

  await pressButton('More actions');
  await pressButton(/Delete person/);
  await waitFor(() => expect(getUrl()).toBe('/'));
  await pressButton('Undo');

  expect(await screen.findByText('Rose Smith is back')).toBeOnTheScreen();
  expect(api.getRequests(RESTORE)).toHaveLength(1);
});

it('says so when the person does not exist', async () => {
  renderScreen(<PersonScreen personId="missing" />, {
    api: { [READ]: createApiFailure(404, 'not_found') },
  });

  expect(await screen.findByText('This person isn’t here')).toBeOnTheScreen();
});
