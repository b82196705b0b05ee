import { UserRow } from '../server/src/accounts/user.entity';
import type { Context } from '../server/src/context';
import { DEVELOPMENT_MARK, isMarkedForDevelopment } from '../server/src/database/development-mark';

/**
 * Runs `load` on a database that has no accounts, once, and says whether its data is there.
 * The mark comes first and gets its row last, so a load that was cut short starts afresh.
 */
export async function seedOnce(
  { db, settings }: Context,
  load: () => Promise<unknown>,
): Promise<boolean> {
  if (await isMarkedForDevelopment(settings.DATABASE_URL)) {
    const loads = await db.query<unknown[]>(`SELECT FROM ${DEVELOPMENT_MARK}`);
    if (loads.length > 0) return true;
    await db.deleteAll(UserRow);
  } else {
    if (await db.exists(UserRow)) return false;
    await db.query(`CREATE TABLE ${DEVELOPMENT_MARK} (loaded_at timestamptz DEFAULT now())`);
  }

  await load();
  await db.query(`INSERT INTO ${DEVELOPMENT_MARK} DEFAULT VALUES`);
  return true;
}
