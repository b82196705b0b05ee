import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharing } from './sharing';

const SHEET_OPEN_TIMEOUT_MS = 1000;

/**
 * Resolves without waiting for the sheet to close. On iOS, `shareAsync` never settles if the member
 * picks a destination and then cancels it, so only a failure to open the sheet is awaited.
 */
function openFileSheet(file: File, mimeType: string): Promise<void> {
  const timeout = new Promise<void>((resolve) => setTimeout(resolve, SHEET_OPEN_TIMEOUT_MS));
  return Promise.race([shareAsync(file.uri, { mimeType }), timeout]);
}

export function createSharing(serverUrl: string): Sharing {
  return {
    async share({ title, path }) {
      const url = new URL(path, serverUrl).href;
      // expo-sharing takes only files, and Android's sheet takes a link only as a message.
      await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, {
        subject: title,
      });
      return 'offered';
    },
    async shareText({ name, mimeType, text }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(text);
      await openFileSheet(file, mimeType);
    },
    async shareFile({ name, mimeType, url }) {
      const destination = new File(Paths.cache, name);
      await File.downloadFileAsync(url, destination, { idempotent: true });
      await openFileSheet(destination, mimeType);
    },
  };
}
