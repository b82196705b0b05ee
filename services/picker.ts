import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { CameraRefused, type LocalPicture, type MediaSource } from './media';
import { shrinkPicture } from './shrink-picture';

/** The system's library picker hands over only what is chosen, so it needs no permission. */
async function launchPicker(
  source: MediaSource,
  options: ImagePickerOptions,
): Promise<ImagePickerAsset[]> {
  if (source === 'library') return (await launchImageLibraryAsync(options)).assets ?? [];
  if (!(await requestCameraPermissionsAsync()).granted) throw new CameraRefused();
  return (await launchCameraAsync(options)).assets ?? [];
}

export async function pickPictures(source: MediaSource, limit: number): Promise<LocalPicture[]> {
  const assets = await launchPicker(source, {
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  // One at a time, since each takes tens of megabytes once decoded. Not every picker keeps the limit.
  const pictures: LocalPicture[] = [];
  for (const asset of assets.slice(0, limit)) pictures.push(await shrinkPicture(asset));
  return pictures;
}
