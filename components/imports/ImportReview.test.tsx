import { fireEvent, screen } from '@testing-library/react-native';

import type { ImportMatchRead, ImportPreview } from '@/services/api';
import { offlineFailure, renderScreen } from '@/test-support';
import { createTestImportResult, createTestPreview } from '@/test-support/createTestImport';

import { ImportReview } from './ImportReview';

const COMMIT = 'POST /circles/:circleId/imports/:importId/commit';
const UNDO = 'POST /circles/:circleId/imports/:importId/undo';
const MATCH: ImportMatchRead = {
  record_index: 7,
  record: { full_name: 'Smith Rose', birth: null, death: null },
  person_id: 'person-1',
  person: { full_name: 'Rose Smith', birth: null, death: null },
  kind: 'probable',
  is_same_person: true,
};

function renderReview(overrides: Partial<ImportPreview> = {}) {
  return renderScreen(<ImportReview preview={createTestPreview(overrides)} onBack={() => {}} />, {
    api: {
      [COMMIT]: createTestImportResult(),
      [UNDO]: { removed_person_count: 0, kept_person_count: 1 },
    },
  });
}

async function press(role: 'button' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

it('commits a changed decision and counts the person that it adds', async () => {
  const { api } = renderReview({ matches: [MATCH] });

  await press('radio', 'Add as new');
  await press('button', 'Add 2 people');

  await screen.findByText('See everyone');
  expect(api.getRequests(COMMIT)[0].body).toEqual({
    decisions: [{ record_index: 7, person_id: null }],
  });
});

it('offers no commit when everyone is already in the circle', async () => {
  renderReview({ matches: [MATCH], new_people: [], new_person_count: 0 });

  expect(await screen.findByText('Nobody new')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});

it('lists what is left out, with the reasons', async () => {
  renderReview({
    omitted: [{ kind: 'places', count: 12 }],
    problems: [{ code: 'row_with_invalid_date', name: 'Bob', value: '31/31', row_number: 3 }],
    problem_count: 1,
  });

  await press('radio', 'Left out · 2');

  expect(screen.getByText('12 places')).toBeOnTheScreen();
  expect(screen.getByText('Row 3 · Bob')).toBeOnTheScreen();
  expect(screen.getByText('Skipped: we couldn’t read “31/31” as a date.')).toBeOnTheScreen();
});

it('keeps the decisions when the commit fails offline', async () => {
  const { api } = renderReview({ matches: [MATCH] });
  api.setRoutes({ [COMMIT]: offlineFailure });

  await press('radio', 'Add as new');
  await press('button', 'Add 2 people');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'Add as new' })).toBeChecked();
});

it('says how many edited people an undo kept', async () => {
  renderReview();
  await press('button', 'Add 1 person');

  await press('button', 'Undo this import');
  await press('button', 'Undo import');

  expect(
    await screen.findByText('Import undone. 1 person changed since then was kept.'),
  ).toBeOnTheScreen();
});

it('shows the progress that the server reports during the commit', async () => {
  const { api } = renderReview();
  api.setRoutes({
    [COMMIT]: () => new Promise(() => {}),
    'GET /circles/:circleId/imports/:importId/progress': { fraction: 0.4 },
  });

  await press('button', 'Add 1 person');

  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
});
