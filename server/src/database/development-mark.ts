import { SetupError } from '../setup-error';
import { withClient } from './connect';

/** The database of `npm run dev`, and of `npm run admin`, when `DATABASE_URL` is not set. */
export const DEVELOPMENT_DATABASE_URL = 'postgres://localhost:5432/tarima_dev';

/** A table that only `npm run dev` creates. As a table, it follows the data into any copy. */
export const DEVELOPMENT_MARK = 'development_mark';

export function isMarkedForDevelopment(databaseUrl: string): Promise<boolean> {
  return withClient(databaseUrl, async (client) => {
    const mark = await client.query('SELECT WHERE to_regclass($1) IS NOT NULL', [DEVELOPMENT_MARK]);
    return mark.rowCount === 1;
  });
}

/** Such a database has an admin whose password is no secret. */
export async function refuseDevelopmentDatabase(databaseUrl: string): Promise<void> {
  if (await isMarkedForDevelopment(databaseUrl)) {
    throw new SetupError(
      'This database holds the sample data and test logins of `npm run dev`: set DATABASE_URL to another.',
    );
  }
}
