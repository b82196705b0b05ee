import { PICTURE_EDGES } from '@tarima/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { LocalPicture } from './media';

const QUALITY = 0.85;
const MAY_BE_TRANSPARENT = /png|gif|webp|avif/;

/** Saves a picture anew: upright, without its metadata, and with a long edge of 2048 px at most. */
export async function shrinkPicture(asset: ImagePickerAsset): Promise<LocalPicture> {
  const inBrowser = Platform.OS === 'web';
  const canvas = ImageManipulator.manipulate(asset.uri);
  // A phone's picker may give the size that a photo has before it is turned upright.
  const original = inBrowser ? undefined : await canvas.renderAsync();
  const { width, height } = original ?? asset;

  // JPEG turns transparency black, and only a browser can lay white under it first. A phone sends
  // such a picture as PNG, and the server does it.
  if (inBrowser) canvas.extent({ width, height, backgroundColor: 'white' });
  const keepsTransparency = !inBrowser && MAY_BE_TRANSPARENT.test(asset.mimeType ?? '');
  const format = keepsTransparency ? SaveFormat.PNG : SaveFormat.JPEG;

  const edge = PICTURE_EDGES.full;
  if (Math.max(width, height) > edge)
    canvas.resize(width > height ? { width: edge } : { height: edge });

  const image = await canvas.renderAsync();
  const saved = await image.saveAsync({ format, compress: QUALITY });
  // Each reference holds its bitmap until it is released: 200 MB for a 50-megapixel original.
  original?.release();
  image.release();
  canvas.release();
  return { uri: saved.uri, width: saved.width, height: saved.height, mimeType: `image/${format}` };
}
