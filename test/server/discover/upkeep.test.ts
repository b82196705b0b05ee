import { expect, test } from 'vitest';
import { indexProfile, reindexProfiles } from '../../../server/src/discover/indexing/index-profile';
import { PROFILES } from '../../../server/src/discover/labels';
import { recountJob } from '../../../server/src/search/recount-words';
import { testServer } from '../../support/server';

const server = await testServer();
const BAND = { bio: 'Tocamos cumbia', city: 'Madrid', details: { for_hire: true } };
const [first, second] = [await server.member(BAND), await server.member(BAND)];

test('writers who share a point, a town and all their words do not wait for each other', async () => {
  await server.db.transaction(async (unfinished) => {
    await indexProfile(unfinished, first.profile.id);
    const body = { display_name: 'Ensayos' };
    expect(await second.updateProfile({ params: second.profile, body })).toMatchObject(body);
  });
});

test("a card shows a rating at once, and loses it with the rater's profile", async () => {
  const rated = async () => (await first.searchProfiles({ query: { min_rating: 1 } })).items;
  const rater = await server.member();
  await rater.rateProfile({ params: first.profile, body: { stars: 4 } });
  expect(await rated()).toMatchObject([{ id: first.profile.id, rating_avg: 4, rating_count: 1 }]);

  await server.db.delete('profiles', rater.profile.id);
  expect(await rated()).toEqual([]);
});

test('words are recounted once the table has been analysed, and unused ones forgotten', async () => {
  await first.updateProfile({ params: first.profile, body: { display_name: 'Efímeros' } });
  await first.updateProfile({ params: first.profile, body: { display_name: 'Perennes' } });
  await server.db.query('ANALYZE profile_search');
  await recountJob(PROFILES).run(server.context);

  const counted = `SELECT word, uses FROM search_words WHERE word IN ('tocamos', 'efimeros')`;
  await expect.poll(() => server.db.query(counted)).toEqual([{ word: 'tocamos', uses: 2 }]);
});

test('reindexing rebuilds the index from the profiles', async () => {
  const search = () => first.searchProfiles({ query: { q: 'tocamoz', lat: 40, lng: -3 } });
  const before = await search();
  expect(before.items).toHaveLength(2);

  await server.db.query('TRUNCATE profile_search, search_points, search_words');
  await reindexProfiles.run(server.context, {});
  expect(await search()).toEqual(before);
});
