import { useMutation } from '@tanstack/react-query';
import { pictureSchema, type Picture } from '@tarima/contract';
import { useId, useState } from 'react';
import { useServices } from '@/contexts/services';
import type { LocalPicture } from '@/services/media';

/** A picture that is on its way to the server, or failed to get there. */
export interface PictureUpload<Slot> {
  readonly slot: Slot;
  readonly file: LocalPicture;
  readonly stopper: AbortController;
  readonly progress: number;
  readonly error: Error | null;
}

export interface PictureUploads<Slot> {
  readonly unfinished: readonly PictureUpload<Slot>[];
  add(slot: Slot, files: LocalPicture[]): void;
  retry(upload: PictureUpload<Slot>): void;
  drop(upload: PictureUpload<Slot>): void;
}

/** Sends pictures as soon as they are picked, one after another so that they keep their order. */
export function usePictureUploads<Slot>(
  onArrived: (slot: Slot, picture: Picture) => void,
): PictureUploads<Slot> {
  type Upload = PictureUpload<Slot>;
  const { media } = useServices();
  const [unfinished, setUnfinished] = useState<Upload[]>([]);

  function change({ file }: Upload, changes: Partial<Upload>): void {
    setUnfinished((all) => all.map((one) => (one.file === file ? { ...one, ...changes } : one)));
  }

  function drop({ file, stopper }: Upload): void {
    stopper.abort();
    setUnfinished((all) => all.filter((one) => one.file !== file));
  }

  const { mutate: send } = useMutation({
    scope: { id: useId() },
    meta: { quiet: true },
    async mutationFn(upload: Upload) {
      const onProgress = (progress: number): void => change(upload, { progress });
      const { signal } = upload.stopper;
      return pictureSchema.parse(await media.upload(upload.file, { signal, onProgress }));
    },
    onSuccess(picture, upload) {
      onArrived(upload.slot, picture);
      drop(upload);
    },
    onError: (error, upload) => change(upload, { error }),
  });

  return {
    unfinished,
    drop,
    add(slot, files) {
      for (const file of files) {
        const upload = { slot, file, stopper: new AbortController(), progress: 0, error: null };
        setUnfinished((all) => [...all, upload]);
        send(upload);
      }
    },
    retry(upload) {
      change(upload, { progress: 0, error: null });
      send(upload);
    },
  };
}
