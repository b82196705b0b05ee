import { MEDIA_LIMITS } from '@tarima/contract';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { CameraRefused, type LocalPicture, type LocalRecording, type MediaSource } from './media';
import { shrinkPicture } from './shrink-picture';

/** The server identifies a file by its content, but a multipart part needs some type. */
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

/** The system's library picker hands over only what is chosen, so it needs no permission. */
async function launchPicker(
  source: MediaSource,
  limit: number,
  options: ImagePickerOptions,
): Promise<ImagePickerAsset[]> {
  if (source === 'camera') {
    if (!(await requestCameraPermissionsAsync()).granted) throw new CameraRefused();
    return (await launchCameraAsync(options)).assets ?? [];
  }
  const { assets } = await launchImageLibraryAsync({
    ...options,
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  // Not every picker enforces `selectionLimit`.
  return (assets ?? []).slice(0, limit);
}

export async function pickPictures(source: MediaSource, limit: number): Promise<LocalPicture[]> {
  const assets = await launchPicker(source, limit, { mediaTypes: 'images' });
  // One at a time, since each takes tens of megabytes once decoded.
  const pictures: LocalPicture[] = [];
  for (const asset of assets) pictures.push(await shrinkPicture(asset));
  return pictures;
}

/** Phones report milliseconds and browsers seconds, or Infinity for a file without that header. */
function getDurationSeconds({ duration }: ImagePickerAsset): number | undefined {
  if (!duration || !Number.isFinite(duration)) return undefined;
  return Math.round(Platform.OS === 'web' ? duration : duration / 1000);
}

export async function pickVideos(source: MediaSource, limit: number): Promise<LocalRecording[]> {
  const assets = await launchPicker(source, limit, {
    mediaTypes: 'videos',
    videoMaxDuration: MEDIA_LIMITS.video.seconds,
    // iOS would otherwise return the original HEVC, which many devices cannot play.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  return assets.map((asset) => ({
    uri: asset.uri,
    mimeType: asset.mimeType ?? UNKNOWN_MIME_TYPE,
    fileName: asset.fileName ?? undefined,
    size_bytes: asset.fileSize,
    duration_s: getDurationSeconds(asset),
    width: asset.width,
    height: asset.height,
  }));
}

export async function pickAudioFiles(limit: number): Promise<LocalRecording[]> {
  const { assets } = await getDocumentAsync({
    type: 'audio/*',
    multiple: limit > 1,
    base64: false,
  });
  return (assets ?? []).slice(0, limit).map((asset) => ({
    uri: asset.uri,
    mimeType: asset.mimeType ?? UNKNOWN_MIME_TYPE,
    fileName: asset.name,
    size_bytes: asset.size,
  }));
}
