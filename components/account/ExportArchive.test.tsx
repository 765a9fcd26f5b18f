import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setSessionToken } from '@/services/httpClient';
import { offlineFailure, renderScreen } from '@/test-support';

import { ExportOptions } from './ExportOptions';

function pressArchiveOption() {
  fireEvent.press(screen.getByRole('button', { name: /^Everything, with photos/ }));
}

afterEach(() => setSessionToken(null));

it('downloads the ZIP file with the session token', async () => {
  const { deviceServices } = renderScreen(<ExportOptions />);
  setSessionToken('token-1');

  pressArchiveOption();

  await waitFor(() =>
    expect(deviceServices.sharing.shareDownload).toHaveBeenCalledWith({
      name: expect.stringMatching(/^rowan-2027-01-\d\d\.zip$/),
      mimeType: 'application/zip',
      url: expect.stringMatching(/\/me\/export\/archive$/),
      headers: { Authorization: 'Bearer token-1' },
    }),
  );
});

it('reports being offline and starts no download', async () => {
  const { deviceServices } = renderScreen(<ExportOptions />, {
    api: { 'GET /me': offlineFailure },
  });

  pressArchiveOption();

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(deviceServices.sharing.shareDownload).not.toHaveBeenCalled();
});
