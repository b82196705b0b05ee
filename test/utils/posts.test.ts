import { expect, test } from 'vitest';
import { splitTitle } from '@/utils/posts';

test('a short first line becomes the title', () => {
  expect(splitTitle('Azoteas\n\nOut on Friday')).toEqual({
    title: 'Azoteas',
    body: 'Out on Friday',
  });
});

test('a first line of more than 32 characters stays in the body', () => {
  const body = `${'a'.repeat(33)}\nOut on Friday`;

  expect(splitTitle(body)).toEqual({ title: '', body });
});
