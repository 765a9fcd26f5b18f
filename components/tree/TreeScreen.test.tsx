import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';

import { createApiFailure, renderScreen } from '@/test-support';
import {
  createFamilyRoutes,
  createTestRelation,
  testPeople,
  testRelations,
} from '@/test-support/createTestFamily';
import { createTestPerson } from '@/test-support/createTestPerson';

import { TreeScreen } from './TreeScreen';

const VIEWPORT = { width: 390, height: 640 };
const people = Object.values(testPeople);

function TreeRoute() {
  return <TreeScreen personId={useLocalSearchParams<{ personId?: string }>().personId} />;
}

async function renderTree(api = createFamilyRoutes()) {
  const result = renderScreen(<TreeRoute />, { api });
  fireEvent(await screen.findByTestId('tree-canvas'), 'layout', {
    nativeEvent: { layout: VIEWPORT },
  });
  return result;
}

it('opens a person on a tap', async () => {
  const { getUrl } = await renderTree();

  fireEvent.press(screen.getByRole('button', { name: 'Tom, brother' }));

  expect(getUrl()).toMatch(/^\/person\/tom/);
});

it('offers to add a relative on a long press', async () => {
  const { getUrl } = await renderTree();

  fireEvent(screen.getByRole('button', { name: 'Tom, brother' }), 'longPress');
  fireEvent.press(await screen.findByRole('button', { name: 'Partner' }));

  await waitFor(() => expect(getUrl()).toMatch(/^\/person\/tom\/add-relation\?role=partner/));
});

it('centres on a person found by search', async () => {
  await renderTree();

  fireEvent.press(screen.getByRole('button', { name: 'Find in the tree' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Helen, Mum' }));

  expect(await screen.findByText('Around Helen')).toBeOnTheScreen();
});

it('opens a collapsed branch', async () => {
  const inLaws = Array.from({ length: 30 }, (_, index) =>
    createTestPerson({ id: `in-law-${index}`, first_name: `Relative ${index}`, last_name: null }),
  );
  const relations = [
    createTestRelation('anna', 'in-law-0', { type: 'partner', qualifier: 'married' }),
    ...inLaws.slice(1).map(({ id }, index) => createTestRelation(id, inLaws[index].id)),
  ];
  await renderTree(createFamilyRoutes(relations, [testPeople.anna, ...inLaws]));

  fireEvent.press(screen.getByRole('button', { name: 'Show 1 more relative of Relative 0' }));

  expect(await screen.findByText('Relative 1')).toBeOnTheScreen();
});

it('lists people who are not linked yet', async () => {
  const stranger = createTestPerson({ id: 'sam', first_name: 'Sam', last_name: null });
  await renderTree(createFamilyRoutes(testRelations, [...people, stranger]));

  fireEvent.press(screen.getByRole('button', { name: '1 not linked' }));

  expect(await screen.findByRole('button', { name: /^Sam/ })).toBeOnTheScreen();
});

it('shows the tree as a list by generation', async () => {
  await renderTree();

  fireEvent.press(screen.getByRole('button', { name: 'Show as a list' }));

  expect(await screen.findByText('Generation 2')).toBeOnTheScreen();
});

it('asks which person the viewer is and saves the answer', async () => {
  const unclaimedPeople = people.map((person) => ({ ...person, is_me: false }));
  const { api } = renderScreen(<TreeRoute />, {
    api: { ...createFamilyRoutes(testRelations, unclaimedPeople), 'PUT /circles/:circleId/me': {} },
  });

  fireEvent.press(await screen.findByRole('button', { name: /^Anna/ }));

  await waitFor(() => expect(api.getRequests('PUT /circles/circle-1/me')).toHaveLength(1));
  expect(api.getRequests('PUT /circles/circle-1/me')[0].body).toEqual({ person_id: 'anna' });
});

it('treats the tree as optional in a work circle', async () => {
  renderScreen(<TreeRoute />, { api: createFamilyRoutes([]), circle: { type: 'work' } });

  expect(await screen.findByText('No tree needed here')).toBeOnTheScreen();
});

it('offers a retry when the relations cannot be loaded', async () => {
  const failure = { 'GET /circles/:circleId/relations': createApiFailure(500, 'internal_error') };
  renderScreen(<TreeRoute />, { api: { ...createFamilyRoutes(), ...failure } });

  expect(
    await screen.findByRole('button', { name: 'Try again' }, { timeout: 20_000 }),
  ).toBeOnTheScreen();
});
