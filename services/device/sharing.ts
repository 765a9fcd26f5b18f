import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export type SharedFile = { name: string; mimeType: string; content: string | Uint8Array };

export type SharedDownload = {
  name: string;
  mimeType: string;
  url: string;
  headers: Record<string, string>;
};

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Streams a response to disk and shares it, for a file too large for memory. */
  shareDownload(download: SharedDownload): Promise<void>;
  /** The receiving app may read a file after the share sheet closes, so files stay until this call. */
  deleteSharedFiles(): void;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(getSharedDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async shareDownload({ name, mimeType, url, headers }) {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(directory, name), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
