import { id, PICTURE_SIZES, UNUSED_UPLOAD_HOURS } from '@tarima/contract';
import dayjs from 'dayjs';
import { LessThan } from 'typeorm';
import { z } from 'zod';
import { isBackupRunning } from '../backup/lock';
import { defineJob, enqueue, type Job } from '../jobs/job';
import { MediaRow } from './media.entity';
import { storageKey } from './storage-key';

const filePayload = z.object({ file_id: id });

/** The `queue_file_removal` trigger queues this, by name, whenever a media row goes. */
export const removeOrphanedFile: Job<typeof filePayload> = defineJob({
  name: 'remove_orphaned_file',
  payload: filePayload,
  async run({ db, storage }, { file_id }) {
    if (await db.existsBy(MediaRow, { file_id })) return;
    // A running backup's snapshot may still hold the row, and then needs the file.
    if (await isBackupRunning(db)) {
      await enqueue(
        db,
        removeOrphanedFile,
        { file_id },
        { runAt: dayjs().add(5, 'minute').toDate() },
      );
      return;
    }
    await Promise.all(PICTURE_SIZES.map((size) => storage.remove(storageKey(file_id, size))));
  },
});

export const sweepUploads = defineJob({
  name: 'sweep_uploads',
  payload: z.unknown(),
  schedule: '17 * * * *',
  async run({ db }) {
    const cutoff = dayjs().subtract(UNUSED_UPLOAD_HOURS, 'hour').toDate();
    await db.delete(MediaRow, { uses: 0, created_at: LessThan(cutoff) });
  },
});
