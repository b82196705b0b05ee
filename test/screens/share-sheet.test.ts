import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { createSharing } from '@/services/share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharing = createSharing('https://tarima.example.org');

test('a link goes to the system sheet in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.share({ title: 'Azoteas', path: '/post/42' });

  const field = Platform.OS === 'ios' ? 'url' : 'message';
  expect(share.mock.lastCall[0][field]).toBe('https://tarima.example.org/post/42');
});

test('a poster is downloaded, and the local copy is shared', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue(undefined);
  const url = 'https://tarima.example.org/media/42';

  await sharing.shareFile({ name: 'poster.jpg', mimeType: 'image/jpeg', url });

  const [source, destination] = download.mock.lastCall;
  expect(source).toBe(url);
  expect(destination.uri).toMatch(/^file:.*poster\.jpg$/);
  expect(shareAsync).toHaveBeenCalledWith(destination.uri, { mimeType: 'image/jpeg' });
});
