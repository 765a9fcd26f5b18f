import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createApiFailure, offlineFailure, renderScreen, type FakeRequest } from '@/test-support';
import {
  createFamilyRoutes,
  createTestRelation,
  testPeople,
  testRelations,
} from '@/test-support/createTestFamily';

import { AddRelativeScreen } from './AddRelativeScreen';

const ADD_ROUTE = 'POST /circles/:circleId/people/:personId/relatives';
const FIRST_NAME = /first name/i;

function echoRelative({ body }: FakeRequest) {
  return { ...testPeople.tom, ...(body.new_person as object) };
}

async function renderForm(personId: string, role: string, relations = testRelations) {
  const result = renderScreen(<AddRelativeScreen personId={personId} role={role} />, {
    api: { ...createFamilyRoutes(relations), [ADD_ROUTE]: echoRelative },
  });
  await screen.findByText('Add a relative');
  return {
    ...result,
    async getSavedBody() {
      await waitFor(() => expect(result.getUrl()).toBe('/'));
      return result.api.getRequests(`POST /circles/circle-1/people/${personId}/relatives`)[0].body;
    },
  };
}

function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText(FIRST_NAME), name);
  fireEvent.press(screen.getByRole('button', { name: /^Add / }));
}

it('offers the partner as the second parent of a child', async () => {
  const { getSavedBody } = await renderForm('helen', 'child');

  submitName('Eve');

  expect(await getSavedBody()).toMatchObject({
    kind: 'child',
    qualifier: 'biological',
    second_parent_id: 'david',
    new_person: { first_name: 'Eve' },
  });
});

it("asks whether a partner is the children's parent too", async () => {
  const relations = [createTestRelation('helen', 'anna'), createTestRelation('helen', 'tom')];
  const { getSavedBody } = await renderForm('helen', 'partner', relations);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Tom' }));
  submitName('Paul');

  expect(await getSavedBody()).toMatchObject({ qualifier: 'married', child_ids: ['anna'] });
});

it('adds a mum as female, and as the parent of siblings under a placeholder', async () => {
  const relations = ['anna', 'tom'].map((child) =>
    createTestRelation('unknown', child, { has_placeholder_parent: true }),
  );
  const { getSavedBody } = await renderForm('anna', 'mother', relations);

  submitName('Grace');

  expect(await getSavedBody()).toMatchObject({
    kind: 'parent',
    child_ids: ['tom'],
    new_person: { gender: 'female' },
  });
});

it('adds a half-sibling through one parent', async () => {
  const { getSavedBody } = await renderForm('anna', 'child');

  fireEvent.press(screen.getByRole('radio', { name: 'Brother or sister' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'David' }));
  submitName('Sam');

  expect(await getSavedBody()).toMatchObject({ kind: 'sibling', shared_parent_ids: ['helen'] });
});

it('links a person who is already in the circle', async () => {
  const { getSavedBody } = await renderForm('anna', 'twin');

  fireEvent.press(screen.getByRole('radio', { name: 'Already in the circle' }));
  fireEvent.press(screen.getByRole('button', { name: /Which person/ }));
  fireEvent.press(await screen.findByRole('radio', { name: /^Tom/ }));
  await screen.findByRole('button', { name: /Which person.*Tom/ });
  fireEvent.press(screen.getByRole('button', { name: 'Add twin' }));

  expect(await getSavedBody()).toMatchObject({ kind: 'twin', relative_id: 'tom' });
});

it('requires a person when linking an existing one', async () => {
  await renderForm('anna', 'partner');

  fireEvent.press(screen.getByRole('radio', { name: 'Already in the circle' }));
  fireEvent.press(screen.getByRole('button', { name: 'Add partner' }));

  expect(await screen.findByText('Choose a person.')).toBeOnTheScreen();
});

it.each([
  ['relation_self_link', /their own relative/],
  ['relation_duplicate', /already linked/],
  ['relation_too_many_parents', /only two parents by birth/],
  ['relation_cycle', /their own ancestor/],
])('explains the refusal %s', async (code, expectedMessage) => {
  const { api } = await renderForm('anna', 'father');
  api.setRoutes({ [ADD_ROUTE]: createApiFailure(409, code) });

  submitName('Paul');

  expect(await screen.findAllByText(expectedMessage)).not.toHaveLength(0);
});

it('shows a refused third parent at the question that resolves it, and in a toast', async () => {
  const { api } = await renderForm('anna', 'father');
  api.setRoutes({ [ADD_ROUTE]: createApiFailure(409, 'relation_too_many_parents') });

  submitName('Paul');

  await waitFor(() => expect(screen.getAllByText(/only two parents by birth/)).toHaveLength(2));
});

it('keeps the form when saving fails offline', async () => {
  const { api } = await renderForm('anna', 'child');
  api.setRoutes({ [ADD_ROUTE]: offlineFailure });

  submitName('Leo');

  expect(await screen.findAllByText(/You're offline/)).not.toHaveLength(0);
  expect(screen.getByLabelText(FIRST_NAME)).toHaveDisplayValue('Leo');
});
