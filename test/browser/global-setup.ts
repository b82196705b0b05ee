import { existsSync, readdirSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { bundleServer, bundleWeb } from '../../scripts/lib/bundles';
import { isReusing, versionOf } from '../support/reuse';
import { releaseTemplates, templateOf } from '../support/templates';
import { SERVER_BUILD } from './world';

const STAMP = 'var/web-build-version';
const NOT_IN_THE_APP = /^(\.|(bench|dev|dist|docs|node_modules|scripts|server|test|var)$)/;

async function buildWebUnlessCurrent() {
  const sources = versionOf(readdirSync('.').filter((name) => !NOT_IN_THE_APP.test(name)));
  const state = () => `${sources} ${versionOf(['dist/web'])}`;
  if (existsSync(STAMP) && (await readFile(STAMP, 'utf8')) === state()) return;

  // For the few files of an edit, starting Metro's workers costs more than they save.
  await bundleWeb('dist/web', isReusing() ? ['--max-workers=1'] : []);
  await mkdir('var', { recursive: true });
  await writeFile(STAMP, state());
}

export default async function setup() {
  const templates = [templateOf('empty'), templateOf('sample')];
  // Bundled, the server starts in a third of the time.
  await bundleServer(SERVER_BUILD, { serve: 'test/browser/serve.ts' });
  await buildWebUnlessCurrent();
  return () => releaseTemplates(templates);
}
