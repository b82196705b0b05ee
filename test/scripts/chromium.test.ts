import { expect, test } from 'vitest';
import { findChromium } from '../../scripts/lib/chromium';

test('takes the executable that CHROMIUM_PATH names', () => {
  expect(findChromium({ CHROMIUM_PATH: process.execPath })).toBe(process.execPath);
});

test.each([
  ['none is on PATH', { PATH: import.meta.dirname }],
  ['CHROMIUM_PATH names a folder', { ...process.env, CHROMIUM_PATH: import.meta.dirname }],
])('says what to set when %s', (_, environment) => {
  expect(() => findChromium(environment)).toThrow('set CHROMIUM_PATH');
});
