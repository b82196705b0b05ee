import { fieldProblem, type FieldProblems, type ProblemCode } from '@tarima/contract';
import { In, type EntityManager } from 'typeorm';
import { Refusal } from '../refusal';
import { MediaRow, type MediaPurpose } from './media.entity';

interface Claim {
  readonly userId: string;
  readonly purpose: MediaPurpose;
  /** The request's fields that hold upload ids: `{ avatar_id, photo_ids }`. */
  readonly fields: Readonly<Record<string, string | readonly string[] | null | undefined>>;
  /** What the post being edited already has, and may keep. */
  readonly held?: readonly string[];
}

function idsByPath(fields: Claim['fields']): { path: string; id: string }[] {
  return Object.entries(fields).flatMap(([field, value]) =>
    typeof value === 'string'
      ? [{ path: field, id: value }]
      : (value ?? []).map((id, index) => ({ path: `${field}.${index}`, id })),
  );
}

function objectionTo(row: MediaRow, { purpose, held = [] }: Claim): ProblemCode | undefined {
  if (purpose !== 'post' && row.type !== 'image') return 'not_a_picture';
  const isSharedByProfiles = purpose === 'profile' && row.purpose === 'profile';
  const isFree = row.purpose === null || isSharedByProfiles || held.includes(row.id);
  return isFree ? undefined : 'upload_in_use';
}

/**
 * Takes a user's own uploads for a record that the same transaction then links them to, and gives
 * them in the order asked. Profile pictures become public. An upload that was swept, or is someone
 * else's, is refused as `upload_missing` at its field, on which the app sends the file again.
 */
export async function claimMedia(tx: EntityManager, claim: Claim): Promise<MediaRow[]> {
  const wanted = idsByPath(claim.fields);
  if (wanted.length === 0) return [];

  const where = { id: In(wanted.map(({ id }) => id)), user_id: claim.userId };
  const rows = await tx.find(MediaRow, {
    where,
    order: { id: 'ASC' },
    lock: { mode: 'for_no_key_update' },
  });

  const change = {
    purpose: claim.purpose,
    ...(claim.purpose === 'profile' && { published: true }),
  };
  const claimed: MediaRow[] = [];
  const fields: FieldProblems = {};
  for (const { path, id } of wanted) {
    const row = rows.find((candidate) => candidate.id === id);
    const objection = row ? objectionTo(row, claim) : 'upload_missing';
    if (objection) fields[path] = fieldProblem(objection);
    if (row) claimed.push({ ...row, ...change });
  }
  if (Object.keys(fields).length > 0) throw new Refusal('invalid', { fields });

  await tx.update(MediaRow, where, change);
  return claimed;
}

/** Public files are served to anyone; private ones only to the holder of a signed address. */
export async function setMediaPublic(
  tx: EntityManager,
  ids: readonly string[],
  published: boolean,
): Promise<void> {
  if (ids.length > 0) await tx.update(MediaRow, { id: In(ids) }, { published });
}
