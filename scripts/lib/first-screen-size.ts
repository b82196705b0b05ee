import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { SetupError } from '../../server/src/setup-error';
import { readMapSources } from './bundle-contents';

export const FIRST_SCREEN_LIMIT_BYTES = 853_000;

const SCRIPT_DIRECTORY = '_expo/static/js/web';
const LANGUAGE_ENTRY = /^locales\/\w+\/index\.ts$/;

/**
 * The gzipped bytes of JavaScript that a browser needs to draw Feed: the scripts that index.html
 * names, plus the largest language chunk. `outputDirectory` is a web export with source maps.
 */
export async function measureFirstScreenBytes(outputDirectory: string): Promise<number> {
  const html = await readFile(join(outputDirectory, 'index.html'), 'utf8');
  const fileNames = await readdir(join(outputDirectory, SCRIPT_DIRECTORY));
  let entryBytes = 0;
  let languageBytes = 0;
  for (const fileName of fileNames.filter((name) => name.endsWith('.js'))) {
    const path = join(outputDirectory, SCRIPT_DIRECTORY, fileName);
    const byteCount = gzipSync(await readFile(path)).length;
    if (html.includes(fileName)) {
      entryBytes += byteCount;
    } else if (
      (await readMapSources(`${path}.map`)).some((source) => LANGUAGE_ENTRY.test(source))
    ) {
      languageBytes = Math.max(languageBytes, byteCount);
    }
  }
  if (entryBytes === 0 || languageBytes === 0) {
    throw new SetupError(`${outputDirectory} has no entry script or no language chunk.`);
  }
  return entryBytes + languageBytes;
}

export function formatFirstScreenSize(byteCount: number): string {
  const limit = FIRST_SCREEN_LIMIT_BYTES / 1000;
  return `The first screen's JavaScript is ${(byteCount / 1000).toFixed(1)} KB gzipped (limit: ${limit} KB).`;
}
