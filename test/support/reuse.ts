import { createHash, randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** With `TEST_REUSE=1`, what is slow to prepare is kept for the next run. */
export const isReusing = () => Boolean(process.env.TEST_REUSE);

function filesIn(path) {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => filesIn(join(path, name)));
}

/** Names what is made from `sources`: after their content when reusing, or else after this run. */
export function versionOf(sources) {
  // The processes that a run starts inherit its name.
  if (!isReusing()) return (process.env.TEST_RUN ??= randomBytes(6).toString('hex'));

  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex').slice(0, 12);
}
