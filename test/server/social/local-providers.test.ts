import { describe, expect, test } from 'vitest';
import { SOCIAL_PROVIDERS } from '@tarima/contract';
import { socialServer } from '../../support/social';

const { leave, visit } = await socialServer({
  FACEBOOK_CLIENT_SECRET: 'mistyped',
  TWITTER_CLIENT_SECRET: 'mistyped',
  INSTAGRAM_CLIENT_SECRET: 'mistyped',
});

describe.each(SOCIAL_PROVIDERS)('the local %s', (provider) => {
  test.each(['client_id', 'redirect_uri', 'response_type', 'scope'])(
    'refuses a wrong %s',
    async (name) => {
      const address = new URL((await leave(provider)).location);
      expect((await fetch(address)).status).toBe(200);
      address.searchParams.set(name, 'wrong');
      expect((await fetch(address)).status).toBe(400);
    },
  );

  test('refuses a wrong secret', async () => {
    expect((await visit(provider)).returned.search).toBe('?error=social_unavailable');
  });
});
