import type { Sharing } from '@/services/device/sharing';

export function createFakeSharing(): Sharing {
  return {
    shareText: jest.fn(),
    shareFile: jest.fn(),
    shareDownload: jest.fn(),
    deleteSharedFiles: jest.fn(),
  };
}
