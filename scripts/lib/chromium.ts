import { statSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { SetupError } from '../../server/src/setup-error';

// The headless shell comes first because it opens a browser context faster than the full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const CHROMIUM_ARGUMENTS = [
  // Playwright turns background networking off. With this, no page reaches another host either.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--disable-gpu',
];

export function findChromium({ CHROMIUM_PATH, PATH = '' } = process.env): string {
  const directories = PATH.split(delimiter);
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const found = candidates.find((path) => statSync(path, { throwIfNoEntry: false })?.isFile());
  if (found) return found;

  const location = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH';
  throw new SetupError(`Cannot find Chromium ${location}: set CHROMIUM_PATH to its executable.`);
}
