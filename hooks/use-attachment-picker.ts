import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { brokenMediaLimit, type ErrorCode, type MediaType } from '@tarima/contract';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { storeDraftFile } from '@/services/draft-files';
import type { LocalRecording, MediaSource } from '@/services/media';
import { toast } from '@/store/toasts';
import type { DeviceAttachment } from '@/utils/post-form';
import { showPickerFailure } from './use-picture-picker';

const MUTATION_KEY = 'pick-attachments';

interface PickerOptions {
  draftId: string;
  type: MediaType;
  limit: number;
  onPicked: (attachment: DeviceAttachment) => void;
}

function findFileError(type: MediaType, file: LocalRecording): ErrorCode | undefined {
  return file.size_bytes === 0 ? 'empty_file' : brokenMediaLimit({ ...file, type });
}

async function storeAttachment(
  draftId: string,
  type: MediaType,
  file: LocalRecording,
): Promise<DeviceAttachment> {
  const id = randomUUID();
  return {
    source: 'device',
    id,
    type,
    fileKey: await storeDraftFile(draftId, id, file.uri),
    fileName: file.fileName ?? null,
    mimeType: file.mimeType,
    size_bytes: file.size_bytes ?? 0,
    duration_s: file.duration_s ?? 0,
    width: file.width ?? 0,
    height: file.height ?? 0,
  };
}

/** Picks files and stores them with the draft. A file over the limits is skipped, with the reason. */
export function useAttachmentPicker({
  draftId,
  type,
  limit,
  onPicked,
}: PickerOptions): UseMutationResult<void, Error, MediaSource> {
  const { t } = useTranslation();
  const { media } = useServices();

  function pickFiles(source: MediaSource): Promise<LocalRecording[]> {
    if (type === 'image') return media.pickPictures(source, limit);
    return type === 'video' ? media.pickVideos(source, limit) : media.pickAudioFiles(limit);
  }

  /** A video that this device cannot decode may play on others, so it is kept without a frame. */
  function storeVideoFrame(uri: string): Promise<DeviceAttachment | undefined> {
    return media
      .captureVideoFrame(uri)
      .then((picture) => storeAttachment(draftId, 'image', picture))
      .catch(() => undefined);
  }

  async function attachFile(file: LocalRecording): Promise<void> {
    const errorCode = findFileError(type, file);
    if (errorCode) {
      toast.error(t(`failures.${errorCode}`), { description: file.fileName });
      return;
    }
    try {
      const frame = type === 'video' ? await storeVideoFrame(file.uri) : undefined;
      onPicked({ ...(await storeAttachment(draftId, type, file)), frame });
    } catch {
      toast.error(t('composer.media.notStored'), { description: file.fileName });
    }
  }

  const unreadableMessage = t(
    type === 'image' ? 'controls.unreadablePicture' : 'composer.media.unreadable',
  );
  return useMutation({
    mutationKey: [MUTATION_KEY, draftId],
    meta: { quiet: true },
    async mutationFn(source) {
      for (const file of await pickFiles(source)) await attachFile(file);
    },
    onError: (error) => showPickerFailure(error, unreadableMessage),
  });
}

/** Whether files are still being picked, resized or stored for the draft. */
export function useIsPicking(draftId: string): boolean {
  return useIsMutating({ mutationKey: [MUTATION_KEY, draftId] }) > 0;
}
