import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError } from '../../server/src/setup-error';

const NEVER_SHIPPED = /^(dev|test|bench|scripts)\//;

export async function readMapSources(mapPath: string): Promise<string[]> {
  const map = JSON.parse(await readFile(mapPath, 'utf8')) as { sources: string[] };
  return map.sources.map((source) => source.replace(/^\//, ''));
}

/** The files that went into an Expo export, from the project's root, read from its source maps. */
export async function exportedSources(folder: string): Promise<string[]> {
  const sources: string[] = [];
  for (const file of await readdir(folder, { recursive: true })) {
    if (file.endsWith('.map')) sources.push(...(await readMapSources(join(folder, file))));
  }
  return sources;
}

/** The entry file must be among the sources, so that a list in another form cannot pass unread. */
export function checkSources(bundle: string, entry: string, sources: readonly string[]): void {
  if (!sources.includes(entry)) {
    throw new SetupError(`The ${bundle} bundle does not list ${entry}, so it cannot be checked.`);
  }
  const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
  if (strays.length > 0) {
    throw new SetupError(`The ${bundle} bundle must not hold ${strays.join(', ')}`);
  }
}
