import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { sweepPoints } from '../../../server/src/discover/indexing/points';
import { ProfileRow } from '../../../server/src/profiles/profile.entity';
import { testServer } from '../../support/server';
import {
  compare,
  haversine,
  matches,
  placeSearches,
  profileOf,
  profiles,
  searches,
} from './brute-force';

// So few profiles would always get the same plan, while every plan has to give the same answer.
const forced = vi.hoisted(() => ({ plan: {} }));
vi.mock('../../../server/src/discover/finding/plan', async (importOriginal) => {
  const { createPlan } = await importOriginal();
  return { createPlan: (...inputs) => ({ ...createPlan(...inputs), ...forced.plan }) };
});
const plans = fc.constantFrom(
  {},
  { budget: 0 },
  { budget: 0, gatherBy: 'words' },
  { budget: 9 },
  { budget: 1000 },
);

const server = await testServer();
const searcher = await server.account();
const members = await Promise.all(
  fc.sample(fc.noBias(profiles), { seed: 1, numRuns: 120 }).map((input) => server.member(input)),
);
for (const [index, { profile }] of members.slice(3, 70).entries()) {
  for (const [nth, rater] of members.slice(0, 1 + (index % 3)).entries()) {
    await rater.rateProfile({ params: profile, body: { stars: 1 + ((index + nth * index) % 5) } });
  }
}

async function allPages(query, cursor) {
  const { items, next_cursor } = await searcher.searchProfiles({ query: { ...query, cursor } });
  return next_cursor ? [...items, ...(await allPages(query, next_cursor))] : items;
}

const idsOf = (all) => all.map(({ id }) => id).sort();
const pointOf = ({ lat, lng }) => `${lat} ${lng}`;

async function expectBruteForce(search, everyone) {
  const expected = everyone.filter((profile) => matches(profile, search));
  const results = await allPages(search);
  expect(idsOf(results)).toEqual(idsOf(expected));

  const rows = results.map(({ id }) => expected.find((profile) => profile.id === id));
  expect(rows.filter((row, at) => at > 0 && compare(rows[at - 1], row, search) > 0)).toEqual([]);
  const measured = (row) => search.lat !== undefined && row.lat !== null;
  expect(results.map(({ distance_km }) => distance_km)).toEqual(
    rows.map((row) => (measured(row) ? expect.closeTo(haversine(search, row), 2) : null)),
  );

  expect(await searcher.countProfiles({ query: search })).toEqual({
    count: Math.min(expected.length, 101),
  });
  const markers = await searcher.listMarkers({ query: search });
  expect(
    markers.items.flatMap((marker) => Array(marker.count).fill(pointOf(marker))).sort(),
  ).toEqual(
    expected
      .filter(({ lat }) => lat !== null)
      .map(pointOf)
      .sort(),
  );
  return expected.length;
}

async function expectSearchesToAgree(seed, numRuns, queries = searches) {
  const everyone = await server.db.findBy(ProfileRow, { hidden: false });
  let withResults = 0;
  const property = fc.asyncProperty(queries, plans, async (search, plan) => {
    forced.plan = plan;
    if (await expectBruteForce(search, everyone)) withResults += 1;
  });
  await fc.assert(property, { seed, numRuns, unbiased: true, endOnFailure: true });
  expect(withResults).toBeGreaterThan(numRuns / 2);
}

test('walking all pages, counting and the map equal a brute-force search', async () => {
  await expectSearchesToAgree(2, 200);
});

test('so do short pages of filtered places that share points', async () => {
  await expectSearchesToAgree(5, 50, placeSearches);
});

test('they still do right after edits, deletions and suspensions', async () => {
  for (const [seed, { profile, user, updateProfile }] of members.slice(0, 60).entries()) {
    if (seed % 6 === 1) await server.db.delete(ProfileRow, profile.id);
    else if (seed % 6 === 2) await server.db.update('users', user.id, { status: 'suspended' });
    else
      await updateProfile({
        params: profile,
        body: fc.sample(fc.noBias(profileOf(profile.type)), { seed })[0],
      });
  }
  await expectSearchesToAgree(3, 100);
});

test('sweeping forgets deserted points and no others', async () => {
  const mover = await server.member({ lat: 12, lng: 34 });
  await mover.updateProfile({
    params: mover.profile,
    body: { city: 'Madrid', lat: 40.4, lng: -3.7 },
  });
  const left = () => server.db.query('SELECT FROM search_points WHERE lat = 12');
  expect(await left()).not.toEqual([]);

  await sweepPoints.run(server.context);
  expect(await left()).toEqual([]);
  await expectSearchesToAgree(4, 30);
});
