import { createDatabase, dropDatabase, scratchDatabaseUrl } from '../../dev/databases';
import { findChromium } from './chromium';

/** Says at once, in one line, what would otherwise fail minutes later inside a test runner. */
export async function checkPrerequisites(): Promise<void> {
  findChromium();
  const trial = scratchDatabaseUrl();
  await createDatabase(trial);
  await dropDatabase(trial);
}
