import type { EntityManager } from 'typeorm';
import { ProfileRow } from '../../profiles/profile.entity';
import { learnWords } from '../../search/index-words';
import { PROFILES } from '../labels';
import { listPoint } from './points';
import { toSearchRow } from './search-row';

/** Makes a profile findable as it now is. Call it in the transaction that wrote the profile. */
export async function indexProfile(tx: EntityManager, id: string): Promise<void> {
  const profile = await tx.findOneByOrFail(ProfileRow, { id });
  const row = toSearchRow(profile);
  const columns = Object.keys(row);
  await tx.query(
    `INSERT INTO profile_search (${columns.join()})
     SELECT ${columns.join()} FROM json_populate_record(NULL::profile_search, $1)
     ON CONFLICT (profile_id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`,
    [JSON.stringify(row)],
  );
  await listPoint(tx, profile);
  await learnWords(tx, PROFILES, row.words);
}
