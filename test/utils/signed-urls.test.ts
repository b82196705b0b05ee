import { expect, test } from 'vitest';
import { omitSignedUrl } from '@/utils/signed-urls';

const PUBLIC_URL = 'https://tarima.example.org/media/7b1f6c0e-3c1a-4d0b-9a55-2f0d6f1c8e42';
const SIGNED_URL = `${PUBLIC_URL}?expires=1800000000&signature=c2lnbmVk`;

test.each([
  { key: 'url', value: SIGNED_URL, expected: '' },
  { key: 'image_url', value: SIGNED_URL, expected: '' },
  { key: 'url', value: PUBLIC_URL, expected: PUBLIC_URL },
  { key: 'body', value: SIGNED_URL, expected: SIGNED_URL },
])('$key $value is stored as $expected', ({ key, value, expected }) => {
  expect(JSON.parse(JSON.stringify({ [key]: value }, omitSignedUrl))).toEqual({ [key]: expected });
});
