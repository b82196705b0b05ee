import { statSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { SetupError } from '../../server/src/setup-error';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium({ CHROMIUM_PATH, PATH = '' } = process.env): string {
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : NAMES.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name)));
  const found = candidates.find((path) => statSync(path, { throwIfNoEntry: false })?.isFile());
  if (found) return found;

  const place = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH';
  throw new SetupError(`Cannot find Chromium ${place}: set CHROMIUM_PATH to its executable.`);
}
