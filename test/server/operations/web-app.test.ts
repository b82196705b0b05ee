import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { testServer } from '../../support/server';

const BUNDLE_PATH = `_expo/entry-${'0f'.repeat(16)}.js`;
const BUNDLE = 'console.log("Tarima");\n'.repeat(1000);
const INDEX = '<!doctype html><title>Tarima</title>';

// The server reads `dist/web` under its working directory.
const originalDirectory = process.cwd();
const directory = await mkdtemp(join(tmpdir(), 'tarima-web-'));
process.chdir(directory);
afterAll(async () => {
  process.chdir(originalDirectory);
  await rm(directory, { recursive: true });
});
await mkdir('dist/web/_expo', { recursive: true });
await writeFile(`dist/web/${BUNDLE_PATH}`, BUNDLE);
await writeFile('dist/web/index.html', INDEX);

const server = await testServer();
const fetchAppPath = (path, headers) => fetch(`${server.url}/app${path}`, { headers });

test.each(['', '/', '/profile/1'])(
  '/app%s serves the page, which caches must revalidate',
  async (path) => {
    const response = await fetchAppPath(path);
    expect(await response.text()).toBe(INDEX);
    expect(response.headers.get('Cache-Control')).toBe('no-cache');
  },
);

test('a file with a content hash in its name is cached for a year', async () => {
  const { headers } = await fetchAppPath(`/${BUNDLE_PATH}`);
  expect(headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
});

test.each(['br', 'gzip'])('a bundle is compressed with %s on request', async (encoding) => {
  const response = await fetchAppPath(`/${BUNDLE_PATH}`, { 'Accept-Encoding': encoding });
  expect(response.headers.get('Content-Encoding')).toBe(encoding);
  expect(response.headers.get('Vary')).toContain('Accept-Encoding');
  expect(await response.text()).toBe(BUNDLE);
});

test("another release's bundle gets an uncached 404, and not the page", async () => {
  const { status, headers } = await fetchAppPath(`/_expo/entry-${'1'.repeat(32)}.js`);
  expect(status).toBe(404);
  expect(headers.get('Cache-Control')).toBe('no-store');
});
