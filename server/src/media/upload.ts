import { randomUUID } from 'node:crypto';
import type { Routes } from '@tarima/contract';
import dayjs from 'dayjs';
import type { EntityManager } from 'typeorm';
import { UserRow } from '../accounts/user.entity';
import type { Context } from '../context';
import { isOutage } from '../database/failures';
import type { Call } from '../http/handler';
import { enqueue } from '../jobs/job';
import { found, Refusal } from '../refusal';
import { cleanUpload } from './clean';
import type { CleanedFile } from './cleaned-file';
import { blameStorage } from './failures';
import { removeOrphanedFile } from './jobs';
import { MediaRow } from './media.entity';
import { receiveFile } from './receive';
import { withScratchFolder } from './scratch';
import { storageKey } from './storage-key';

type NewMedia = CleanedFile['facts'] & Pick<MediaRow, 'user_id' | 'file_id'>;

async function insertMedia(tx: EntityManager, media: NewMedia): Promise<string> {
  // A slow upload may end after its account was suspended or deleted.
  const owner = await tx.findOne(UserRow, {
    where: { id: media.user_id, status: 'active' },
    lock: { mode: 'pessimistic_read' },
  });
  if (!owner) throw new Refusal('forbidden');

  const id = randomUUID();
  await tx.insert(MediaRow, { ...media, id });
  return id;
}

/** Stores a file and has `record` make its row. Should that fail, or find an earlier one, the file goes. */
async function storeFile(
  { db, storage, log }: Context,
  { sizes }: CleanedFile,
  record: (fileId: string) => Promise<MediaRow>,
): Promise<MediaRow> {
  const file_id = randomUUID();
  // Queued first, so that not even a server killed before the row exists leaves the file behind.
  await enqueue(db, removeOrphanedFile, { file_id }, { runAt: dayjs().add(1, 'hour').toDate() });

  try {
    for (const { size, path } of sizes) {
      await storage.save(storageKey(file_id, size), path).catch(blameStorage(log));
    }
    const row = await record(file_id);
    if (row.file_id !== file_id) await enqueue(db, removeOrphanedFile, { file_id });
    return row;
  } catch (error) {
    // After a lost connection the row may still commit, so only the job above may remove the file.
    if (!isOutage(error)) await enqueue(db, removeOrphanedFile, { file_id });
    throw error;
  }
}

export function uploadMedia(
  context: Context,
  { request, response, caller, once }: Call<Routes['uploadMedia']>,
): Promise<MediaRow> {
  return withScratchFolder(context, async (directory) => {
    const cleaned = await receiveFile(request, response, directory)
      .then(cleanUpload)
      .catch(blameStorage(context.log));

    return storeFile(context, cleaned, async (file_id) => {
      const media = { ...cleaned.facts, file_id, user_id: caller.user_id };
      const id = await once((tx) => insertMedia(tx, media), { againIfGoneFrom: MediaRow });
      return context.db.findOneByOrFail(MediaRow, { id });
    });
  });
}

/** The copy shares the stored file, which stays until the last row that names it goes. */
export async function copyMedia(
  { db }: Context,
  { params, caller: { user_id }, once }: Call<Routes['copyMedia']>,
): Promise<MediaRow> {
  const copy = async (tx: EntityManager): Promise<string> => {
    const original = await tx.findOne(MediaRow, {
      where: { id: params.id, user_id },
      lock: { mode: 'for_key_share' },
    });
    const { purpose, uses, published, created_at, ...file } = found(original);
    return insertMedia(tx, file);
  };
  return db.findOneByOrFail(MediaRow, { id: await once(copy, { againIfGoneFrom: MediaRow }) });
}
