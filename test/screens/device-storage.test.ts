import { getItemAsync } from 'expo-secure-store';
import { isPassing } from '@/services/api-error';
import { createMedia } from '@/services/device-media';
import { vault } from '@/store/vault';
import { fileUris } from './mocks/expo-file-system';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/expo-file-system'));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));

const media = createMedia({ post: async () => ({ data: { id: 'uploaded' } }) });

test('a secret that cannot be decrypted reads as absent', async () => {
  await vault.setItem('session', 'token');
  getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await vault.getItem('session')).toBeNull();
});

test('a file that exists is uploaded', async () => {
  const uri = 'file:///cache/kept.jpg';
  fileUris.add(uri);

  expect(await media.upload({ uri, mimeType: 'image/jpeg' })).toEqual({ id: 'uploaded' });
});

test('uploading a purged file fails with an error that is not retried', async () => {
  const file = { uri: 'file:///cache/purged.jpg', mimeType: 'image/jpeg' };

  const error = await media.upload(file).catch((reason) => reason);

  expect(error).toBeInstanceOf(Error);
  expect(isPassing(error)).toBe(false);
});
