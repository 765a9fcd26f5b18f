import { fireEvent, screen } from '@testing-library/react-native';

import type { PersonRead } from '@/services/api';
import { renderScreen } from '@/test-support';
import { createTestPerson } from '@/test-support/createTestPerson';

import { MergePersonScreen } from './MergePersonScreen';

const MERGE = 'POST /circles/:circleId/people/:personId/merge';
const ROSE = createTestPerson({ id: 'rose', first_name: 'Rose', last_name: 'Smith' });
const DUPLICATE = { ...ROSE, id: 'duplicate', middle_name: 'Mary' };

function renderMerge(person: PersonRead, duplicate: PersonRead, skippedRelationCount = 0) {
  return renderScreen(<MergePersonScreen personId={person.id} />, {
    api: {
      'GET /circles/:circleId/people': [person, duplicate],
      'GET /circles/:circleId/people/:personId': person,
      [MERGE]: { person, skipped_relation_count: skippedRelationCount },
    },
  });
}

async function confirmMerge() {
  await screen.findByRole('radio', { name: /Rose Mary Smith/ });
  fireEvent.press(screen.getByRole('button', { name: 'Merge' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Yes, merge' }));
}

it('suggests the person with the same name and merges them into this one', async () => {
  const { api } = renderMerge(ROSE, DUPLICATE);

  await confirmMerge();

  expect(await screen.findByText('Merged into one person')).toBeOnTheScreen();
  expect(api.getRequests(MERGE)[0].body).toEqual({ duplicate_id: 'duplicate' });
});

it('keeps the other person when their details are chosen', async () => {
  const { api } = renderMerge(ROSE, DUPLICATE);

  fireEvent.press(await screen.findByRole('radio', { name: /Rose Mary Smith/ }));
  await confirmMerge();

  await screen.findByText('Merged into one person');
  expect(api.getRequests(MERGE)[0].body).toEqual({ duplicate_id: 'rose' });
});

it('reports relations that were left out', async () => {
  renderMerge(ROSE, DUPLICATE, 2);

  await confirmMerge();

  expect(await screen.findByText(/2 family links didn’t fit the tree/)).toBeOnTheScreen();
});

it('explains why a duplicate added by another member cannot be merged', async () => {
  renderMerge(ROSE, { ...DUPLICATE, can_edit: false });

  expect(await screen.findByText(/You can change only what you added/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
});
