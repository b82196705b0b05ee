import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { createSharing } from '@/services/share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharing = createSharing('https://tarima.example.org');
const CALENDAR_FILE = { name: 'concert.ics', mimeType: 'text/calendar', text: 'BEGIN:VCALENDAR' };

jest.useFakeTimers();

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

test('sharing a file resolves even if the sheet never reports that it closed', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => undefined));
  const onResolved = jest.fn();

  void sharing.shareText(CALENDAR_FILE).then(onResolved);
  await jest.runAllTimersAsync();

  expect(onResolved).toHaveBeenCalled();
});

test('sharing a file rejects if the sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No view controller'));

  await expect(sharing.shareText(CALENDAR_FILE)).rejects.toThrow('No view controller');
});
