import { existsSync, readdirSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { bundleWeb } from '../../scripts/lib/bundles';
import { versionOf } from '../support/reuse';
import { releaseTemplates, templateOf } from '../support/templates';

const STAMP = 'var/web-build-version';
const NOT_IN_THE_APP = /^(\.|(bench|dev|dist|docs|node_modules|scripts|server|test|var)$)/;

async function buildWebUnlessCurrent() {
  const sources = versionOf(readdirSync('.').filter((name) => !NOT_IN_THE_APP.test(name)));
  const state = () => `${sources} ${versionOf(['dist/web'])}`;
  if (existsSync(STAMP) && (await readFile(STAMP, 'utf8')) === state()) return;

  await bundleWeb();
  await mkdir('var', { recursive: true });
  await writeFile(STAMP, state());
}

export default async function setup() {
  const templates = [templateOf('empty'), templateOf('sample')];
  await buildWebUnlessCurrent();
  return () => releaseTemplates(templates);
}
