import type { Request } from 'express';
import type { EntityManager, EntityTarget } from 'typeorm';
import type { Caller } from '../accounts/caller';
import { hashToken } from '../accounts/tokens';
import { transaction } from '../database/transaction';
import { IdempotencyKeyRow } from './idempotency-key.entity';

interface Options {
  /** For records that expire: a repeat creates another once the first has left this table. */
  readonly againIfGoneFrom?: EntityTarget<{ id: string }>;
}

/**
 * Runs `create` in a transaction and gives the id of the record that it made. A request that
 * repeats an `Idempotency-Key` gets the first one's id instead, and creates nothing.
 */
export type CreateOnce = (
  create: (tx: EntityManager) => Promise<string>,
  options?: Options,
) => Promise<string>;

export function createOnce(db: EntityManager, request: Request, caller?: Caller): CreateOnce {
  return (create, { againIfGoneFrom: table } = {}) =>
    transaction(db, async (tx) => {
      const header = request.get('Idempotency-Key');
      if (!header || !caller) return create(tx);

      const key = { user_id: caller.user_id, key_hash: hashToken(`${request.path} ${header}`) };
      // A repeat that overtakes the first request waits here for its outcome.
      await tx.query('SELECT pg_advisory_xact_lock($1)', [key.key_hash.readBigInt64BE()]);
      const earlier = await tx.findOneBy(IdempotencyKeyRow, key);
      if (earlier && (!table || (await tx.existsBy(table, { id: earlier.record_id })))) {
        return earlier.record_id;
      }

      const record_id = await create(tx);
      await tx.upsert(IdempotencyKeyRow, { ...key, record_id }, ['user_id', 'key_hash']);
      return record_id;
    });
}
