import { expect, test } from 'vitest';
import { testServer } from '../../support/server';

const MAP_TILE_URL = 'https://{s}.tiles.example.org/{z}/{x}/{y}.png';
const { guest } = await testServer({
  env: {
    MAP_TILE_URL,
    FACEBOOK_CLIENT_ID: 'id',
    FACEBOOK_CLIENT_SECRET: 'secret',
    FACEBOOK_PLATFORMS: 'Android, web',
    TWITTER_CLIENT_ID: 'id',
    TWITTER_CLIENT_SECRET: 'secret',
  },
});

test.each([
  ['android', ['facebook', 'twitter']],
  ['ios', ['twitter']],
])('%s is offered the providers that have keys and are switched on', async (platform, offered) => {
  expect((await guest.getAbout({ query: { platform } })).social_providers).toEqual(offered);
});

test('the support address is by default the one that mail comes from', async () => {
  expect((await guest.getAbout()).support_email).toBe('hello@tarima.example');
});

test('the map tiles come with their credit, and the browser may load them', async () => {
  const { body, headers } = await guest.raw('getAbout');
  expect(body.map_tiles).toEqual({
    url: MAP_TILE_URL,
    attribution: '© OpenStreetMap contributors',
  });
  expect(headers.get('Content-Security-Policy')).toMatch(
    /img-src [^;]* https:\/\/\*\.tiles\.example\.org;/,
  );
});
