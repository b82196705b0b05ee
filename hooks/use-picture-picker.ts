import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '@/contexts/services';
import { i18n } from '@/locales/i18n';
import { CameraRefused, type LocalPicture, type MediaSource } from '@/services/media';
import { toast } from '@/store/toasts';

interface PicturePicker {
  pick: (source: MediaSource) => void;
  /** While the picker is open, and then while its pictures are resized. */
  isBusy: boolean;
}

/** Shows `message` or, if camera access was denied, a way to the system's settings. */
export function showPickerFailure(error: Error, message: string): void {
  const action = {
    label: i18n.t('controls.openSettings'),
    onClick: () => void Linking.openSettings(),
  };
  if (error instanceof CameraRefused) toast.error(i18n.t('controls.cameraRefused'), { action });
  else toast.error(message);
}

/** Picks up to `limit` pictures, and says why when that fails. */
export function usePicturePicker(
  limit: number,
  onPicked: (pictures: LocalPicture[]) => void,
): PicturePicker {
  const { t } = useTranslation();
  const { media } = useServices();
  const picking = useMutation({
    mutationFn: (source: MediaSource) => media.pickPictures(source, limit),
    meta: { quiet: true },
    onSuccess(pictures) {
      if (pictures.length > 0) onPicked(pictures);
    },
    onError: (error) => showPickerFailure(error, t('controls.unreadablePicture')),
  });
  return { pick: picking.mutate, isBusy: picking.isPending };
}
