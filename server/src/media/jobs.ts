import { id, PICTURE_SIZES, UNUSED_UPLOAD_HOURS } from '@tarima/contract';
import dayjs from 'dayjs';
import { LessThan } from 'typeorm';
import { z } from 'zod';
import { defineJob } from '../jobs/job';
import { MediaRow } from './media.entity';
import { removeScratchFolders } from './scratch';
import { storageKey } from './storage-key';

/** The `queue_file_removal` trigger queues this, by name, whenever a media row goes. */
export const removeOrphanedFile = defineJob({
  name: 'remove_orphaned_file',
  payload: z.object({ file_id: id }),
  async run({ db, storage }, { file_id }) {
    if (await db.existsBy(MediaRow, { file_id })) return;
    await Promise.all(PICTURE_SIZES.map((size) => storage.remove(storageKey(file_id, size))));
  },
});

export const sweepUploads = defineJob({
  name: 'sweep_uploads',
  payload: z.unknown(),
  schedule: '17 * * * *',
  async run({ db, settings }) {
    const cutoff = dayjs().subtract(UNUSED_UPLOAD_HOURS, 'hour').toDate();
    await db.delete(MediaRow, { uses: 0, created_at: LessThan(cutoff) });
    await removeScratchFolders(settings, cutoff);
  },
});
