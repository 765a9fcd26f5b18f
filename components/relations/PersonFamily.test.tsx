import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { offlineFailure, renderScreen } from '@/test-support';
import {
  createFamilyRoutes,
  createTestRelation,
  testPeople,
  testRelations,
} from '@/test-support/createTestFamily';

import { PersonFamily } from './PersonFamily';

const KINSHIP_ROUTE = 'GET /circles/:circleId/people/:personId/kinship';
const RELATION_PATH = '/circles/circle-1/relations/helen-david';

function renderHelen(api = {}, options = {}) {
  return renderScreen(<PersonFamily person={testPeople.helen} />, {
    api: {
      ...createFamilyRoutes(),
      'GET /circles/:circleId/dates': [],
      [KINSHIP_ROUTE]: {
        close_relatives: [{ person_id: 'david', label: 'ex-husband' }],
        chain: [],
      },
      ...api,
    },
    ...options,
  });
}

async function openRelationSheet() {
  fireEvent.press(await screen.findByRole('button', { name: 'Change the link to David' }));
}

it('labels a relative from the person and from the viewer', async () => {
  renderHelen();

  expect(await screen.findByText('Her ex-husband · your dad')).toBeOnTheScreen();
});

it('falls back to plain roles when the labels cannot be loaded', async () => {
  renderHelen({ [KINSHIP_ROUTE]: offlineFailure });

  expect(await screen.findByText('Her husband · your dad')).toBeOnTheScreen();
});

it('finds the chain in the cached family when it cannot be loaded', async () => {
  const relations = [createTestRelation('david', 'anna'), createTestRelation('helen', 'david')];

  renderHelen({ ...createFamilyRoutes(relations), [KINSHIP_ROUTE]: offlineFailure });

  expect(await screen.findByLabelText('His mum, Helen', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

it('shows the chain of people from the viewer', async () => {
  const chain = [
    { person_id: 'david', label: 'dad' },
    { person_id: 'helen', label: 'wife' },
  ];
  renderHelen({ [KINSHIP_ROUTE]: { close_relatives: [], chain } });

  expect(await screen.findByLabelText('Your dad, David')).toBeOnTheScreen();
  expect(screen.getByLabelText('His wife, Helen')).toBeOnTheScreen();
});

it('offers a married couple an anniversary', async () => {
  const { getUrl } = renderHelen();

  fireEvent.press(await screen.findByRole('button', { name: /^Add the wedding anniversary/ }));

  expect(getUrl()).toMatch(/^\/date\/new\?kind=anniversary&relationId=helen-david/);
});

it('changes a marriage to a divorce', async () => {
  const { api } = renderHelen({ [`PATCH ${RELATION_PATH}`]: testRelations[0] });
  await openRelationSheet();

  fireEvent.press(await screen.findByRole('radio', { name: 'Divorced' }));

  await waitFor(() => expect(api.getRequests(`PATCH ${RELATION_PATH}`)).toHaveLength(1));
  expect(api.getRequests(`PATCH ${RELATION_PATH}`)[0].body).toEqual({
    qualifier: 'divorced',
    version: 1,
  });
});

it('removes a relation after a confirmation', async () => {
  const { api } = renderHelen({ [`DELETE ${RELATION_PATH}`]: {} });
  await openRelationSheet();

  fireEvent.press(await screen.findByRole('button', { name: 'Remove link' }));
  await screen.findByText('Remove this link?');
  fireEvent.press(screen.getByRole('button', { name: 'Remove link' }));

  await waitFor(() => expect(api.getRequests(`DELETE ${RELATION_PATH}`)).toHaveLength(1));
});

it("explains why a contributor cannot change another member's relation", async () => {
  renderHelen(createFamilyRoutes(testRelations.map((link) => ({ ...link, can_edit: false }))));

  await openRelationSheet();

  expect(await screen.findByText(/^Someone else added this link/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove link' })).toBeNull();
});

it('does not ask for relatives in a work circle', async () => {
  const { api } = renderHelen(createFamilyRoutes([]), { circle: { type: 'work' } });

  await waitFor(() => expect(api.getRequests('GET /circles/circle-1/relations')).toHaveLength(1));

  expect(screen.queryByText('Family')).toBeNull();
});
