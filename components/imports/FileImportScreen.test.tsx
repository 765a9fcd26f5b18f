import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiFailure, renderScreen } from '@/test-support';
import { createTestImportResult, createTestPreview } from '@/test-support/createTestImport';
import { createFakeDocumentPicker } from '@/test-support/fakes/documentPicker';

import { FileImportScreen } from './FileImportScreen';

const LIST = 'GET /circles/:circleId/imports';
const UPLOAD = 'POST /circles/:circleId/imports';

async function chooseFile() {
  const button = await screen.findByRole('button', { name: 'Choose a file' });
  // The picker answers asynchronously.
  await act(async () => fireEvent.press(button));
}

it('shows the review of an uploaded file', async () => {
  renderScreen(<FileImportScreen />, { api: { [LIST]: [], [UPLOAD]: createTestPreview() } });

  await chooseFile();

  expect(await screen.findByText('Ann Lee')).toBeOnTheScreen();
});

it('names the cause when the server rejects the file', async () => {
  renderScreen(<FileImportScreen />, {
    api: { [LIST]: [], [UPLOAD]: createApiFailure(422, 'import_file_truncated') },
  });

  await chooseFile();

  expect(await screen.findByText(/It is cut short/)).toBeOnTheScreen();
});

it('rejects an oversized file without uploading it', async () => {
  const { api } = renderScreen(<FileImportScreen />, {
    api: { [LIST]: [], [UPLOAD]: createTestPreview() },
    deviceServices: { documentPicker: createFakeDocumentPicker({ byteCount: 25_000_000 }) },
  });

  await chooseFile();

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(api.getRequests(UPLOAD)).toEqual([]);
});

it('lists an earlier import that can be undone', async () => {
  renderScreen(<FileImportScreen />, {
    api: { [LIST]: [createTestImportResult({ added_person_count: 42 })] },
  });

  expect(await screen.findByText('42 people')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});
