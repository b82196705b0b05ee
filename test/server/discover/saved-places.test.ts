import { expect, test } from 'vitest';
import { MAX_SAVED_PLACES } from '@tarima/contract';
import { testServer } from '../../support/server';

const server = await testServer();
const setStatus = ({ user }, status) => server.db.update('users', user.id, { status });

test('a shortlist is private, pages with the last saved first, and takes a place once', async () => {
  const [member, other] = [await server.member(), await server.member()];
  const { profile: first } = await server.member({ type: 'venue' });
  const { profile: second } = await server.member({ type: 'studio' });
  for (const params of [first, second, first]) await member.savePlace({ params });

  const page = await member.listSavedPlaces({
    query: { limit: 1, lat: second.lat, lng: second.lng },
  });
  expect(page.items).toMatchObject([{ id: second.id, distance_km: 0 }]);
  expect(await member.listSavedPlaces({ query: { cursor: page.next_cursor } })).toMatchObject({
    items: [{ id: first.id, distance_km: null }],
    next_cursor: null,
  });
  expect((await other.listSavedPlaces()).items).toEqual([]);

  await other.unsavePlace({ params: first });
  await member.unsavePlace({ params: second });
  expect(await member.listSavedPlaceIds()).toEqual({ ids: [first.id] });
});

test("a suspended member's place is in no search and on no shortlist until they are restored", async () => {
  const member = await server.member();
  const owner = await server.member({ type: 'luthier', display_name: 'Clavijero' });
  await member.savePlace({ params: owner.profile });

  await setStatus(owner, 'suspended');
  expect(await member.searchProfiles({ query: { q: 'Clavijero' } })).toMatchObject({
    items: [],
    named: [],
  });
  expect(await member.listSavedPlaceIds()).toEqual({ ids: [] });
  await expect(member.savePlace({ params: owner.profile })).rejects.toMatchObject({ status: 404 });

  await setStatus(owner, 'active');
  expect(await member.searchProfiles({ query: { q: 'Clavijero' } })).toMatchObject({
    items: [{}],
    named: [{}],
  });
  expect(await member.listSavedPlaceIds()).toEqual({ ids: [owner.profile.id] });
});

test('a full shortlist refuses one more, and goes with its account', async () => {
  const member = await server.member();
  await server.db.query(
    `WITH owners AS (INSERT INTO users SELECT FROM generate_series(1, $2) RETURNING id),
     made AS (INSERT INTO profiles (user_id, type, display_name) SELECT id, 'dj', 'DJ' FROM owners RETURNING id)
     INSERT INTO saved_places SELECT $1, id FROM made`,
    [member.user.id, MAX_SAVED_PLACES],
  );
  await expect(member.savePlace({ params: member.profile })).rejects.toMatchObject({
    code: 'shortlist_full',
  });
  expect((await member.listSavedPlaceIds()).ids).toHaveLength(MAX_SAVED_PLACES);

  await setStatus(member, 'deleted');
  expect(await server.db.countBy('saved_places', { user_id: member.user.id })).toBe(0);
});
