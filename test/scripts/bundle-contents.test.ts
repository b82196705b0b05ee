import { expect, test } from 'vitest';
import { checkSources } from '../../scripts/lib/bundle-contents';

const checking = (sources) => () => checkSources('web', 'index.tsx', sources);

test('passes a bundle of the app and its libraries', () => {
  expect(checking(['index.tsx', 'app/index.tsx', 'node_modules/a/dev/b.js'])).not.toThrow();
});

test.each(['dev/sample/logins.ts', 'test/stand-ins/api.ts', 'bench/floor.ts'])(
  'fails a bundle that holds %s',
  (stray) => {
    expect(checking(['index.tsx', stray])).toThrow(stray);
  },
);

test('fails a list whose paths do not start at the root of the project', () => {
  expect(checking(['../index.tsx', '../dev/main.ts'])).toThrow('cannot be checked');
});
