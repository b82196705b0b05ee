import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharing } from './sharing';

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
      await shareAsync(file.uri, { mimeType });
    },
    async shareFile({ name, mimeType, url }) {
      const destination = new File(Paths.cache, name);
      await File.downloadFileAsync(url, destination, { idempotent: true });
      await shareAsync(destination.uri, { mimeType });
    },
  };
}
