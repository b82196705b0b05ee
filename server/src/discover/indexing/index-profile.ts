import { id } from '@tarima/contract';
import { MoreThan, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { transaction } from '../../database/transaction';
import { defineJob, enqueue, type Job } from '../../jobs/job';
import { ProfileRow } from '../../profiles/profile.entity';
import { learnWords } from '../../search/index-words';
import { PROFILES } from '../labels';
import { listPoint } from './points';
import { saveSearchRows, toSearchRow } from './search-row';

const PROFILES_A_JOB = 500;

/** Makes a profile findable as it now is. Call it in the transaction that wrote the profile. */
export async function indexProfile(tx: EntityManager, profileId: string): Promise<void> {
  const profile = await tx.findOne(ProfileRow, {
    where: { id: profileId },
    lock: { mode: 'for_no_key_update' },
  });
  if (!profile) return;
  const row = toSearchRow(profile);
  await saveSearchRows(tx, [row]);
  await listPoint(tx, profile);
  await learnWords(tx, PROFILES, row.words);
}

/** For a release that changes how existing profiles are indexed: its migration enqueues this. */
export const reindexProfiles: Job = defineJob({
  name: 'reindex_profiles',
  payload: z.object({ after: id.optional() }),
  async run({ db }, { after }) {
    const profiles = await db.find(ProfileRow, {
      select: { id: true },
      where: after ? { id: MoreThan(after) } : {},
      order: { id: 'ASC' },
      take: PROFILES_A_JOB,
    });
    for (const profile of profiles) await transaction(db, (tx) => indexProfile(tx, profile.id));
    const last = profiles.at(-1);
    if (last) await enqueue(db, reindexProfiles, { after: last.id });
  },
});
