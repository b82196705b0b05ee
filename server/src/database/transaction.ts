import type { EntityManager } from 'typeorm';
import { isDeadlock } from './failures';

const TRIES = 3;
const effectsOf = new WeakMap<EntityManager, (() => void)[]>();

/**
 * Runs `work` in one transaction, or in the one that `db` is already in. Work that loses a deadlock
 * runs again, so whatever it does outside the database belongs in `afterCommit`.
 */
export async function transaction<Result>(
  db: EntityManager,
  work: (tx: EntityManager) => Promise<Result>,
): Promise<Result> {
  if (effectsOf.has(db)) return work(db);

  for (let attempt = 1; ; attempt += 1) {
    const effects: (() => void)[] = [];
    try {
      const result = await db.transaction((tx) => {
        effectsOf.set(tx, effects);
        return work(tx);
      });
      for (const effect of effects) effect();
      return result;
    } catch (error) {
      if (attempt === TRIES || !isDeadlock(error)) throw error;
    }
  }
}

/** Runs `effect` once what `db` has written is visible to others, and never after a rollback. */
export function afterCommit(db: EntityManager, effect: () => void): void {
  const effects = effectsOf.get(db);
  if (effects) effects.push(effect);
  else effect();
}
