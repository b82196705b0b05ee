import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { isPlace, PLACE_TYPES, PROFILE_TYPES } from '@tarima/contract';
import { UserRow } from '../../../server/src/accounts/user.entity';
import { testServer } from '../../support/server';

const server = await testServer();
const named = (type) => ({ body: { type, display_name: 'Marea Alta' } });

test('a name alone completes every type that is not a place', async () => {
  const ana = await server.account();
  const types = PROFILE_TYPES.filter((type) => !isPlace(type));
  const made = [];
  for (const type of types) made.push(await ana.createProfile(named(type)));

  const first = await ana.getProfile({ params: made[0] });
  expect(first).toMatchObject({ city: '', lat: null, contact_in_app: true, own: true });
  expect(first.other_profiles.map(({ type }) => type)).toEqual(types.slice(1));
});

test.each(PLACE_TYPES)('a %s is told at once of its name, city and address', async (type) => {
  const ana = await server.account();
  const body = { type, display_name: 'x', city: ' ' };
  await expect(ana.createProfile({ body })).rejects.toMatchObject({
    status: 422,
    fields: {
      display_name: { code: 'too_short' },
      city: { code: 'required' },
      address: { code: 'required' },
    },
  });
});

test('each type is allowed once, also when asked for at the same moment', async () => {
  const ana = await server.account();
  const answers = await Promise.all([1, 2, 3].map(() => ana.raw('createProfile', named('dj'))));
  expect(answers.map(({ status }) => status).toSorted()).toEqual([201, 409, 409]);
});

test('a create that is sent again makes one profile', async () => {
  const ana = await server.account();
  const request = { ...named('band'), headers: { 'Idempotency-Key': randomUUID() } };
  const [first, again] = await Promise.all([
    ana.createProfile(request),
    ana.createProfile(request),
  ]);
  expect(again).toEqual(first);
});

test('the last profile stays, also when all are removed at the same moment', async () => {
  const ana = await server.member();
  const others = await Promise.all(['dj', 'duo', 'fan'].map((t) => ana.createProfile(named(t))));
  const answers = await Promise.all(
    [ana.profile, ...others].map((params) => ana.raw('deleteProfile', { params })),
  );
  expect(answers.map(({ status }) => status).toSorted()).toEqual([204, 204, 204, 409]);
  expect(answers.find(({ status }) => status === 409).body.error.code).toBe('last_profile');
});

test('only its owner changes or removes a profile', async () => {
  const [ana, ben] = await Promise.all([server.member(), server.member()]);
  const params = await ana.createProfile(named('dj'));
  const refused = { status: 403, code: 'not_your_profile' };
  await expect(ben.updateProfile({ params, body: { bio: 'Mine' } })).rejects.toMatchObject(refused);
  await expect(ben.deleteProfile({ params })).rejects.toMatchObject(refused);
  await expect(server.guest.getProfile({ params })).rejects.toMatchObject({ status: 401 });
  expect(await ben.getProfile({ params })).toMatchObject({ bio: '', own: false });
});

test('an edit changes what it names and keeps the rest', async () => {
  const ana = await server.member({
    type: 'venue',
    bio: 'A cellar',
    tags: ['jazz'],
    contact_in_app: false,
    details: { capacity: 200 },
  });
  const edit = (body) => ana.updateProfile({ params: ana.profile, body });

  expect(await edit({ display_name: ' Sala   Dos ' })).toEqual({
    ...ana.profile,
    display_name: 'Sala Dos',
  });
  const emptied = await edit({ bio: null, details: { capacity: null, backline: false } });
  expect([emptied.bio, emptied.details]).toEqual(['', { backline: false }]);
});

test.each([
  [{ type: 'band' }, 'type', 'invalid'],
  [{ address: '' }, 'address', 'required'],
  [{ city: '' }, 'city', 'required'],
  [{ details: { members: 4 } }, 'details.members', 'unknown_field'],
  [{ details: { capacity: 0 } }, 'details.capacity', 'too_small'],
])("an edit is held to its type's rules: %j", async (body, field, code) => {
  const ana = await server.member({ type: 'venue' });
  await expect(ana.updateProfile({ params: ana.profile, body })).rejects.toMatchObject({
    fields: { [field]: { code } },
  });
  expect(await ana.getProfile({ params: ana.profile })).toEqual(ana.profile);
});

test("a suspended member's profiles are missing until the account is restored", async () => {
  const [ana, ben] = await Promise.all([server.member(), server.member()]);
  const request = { params: ana.profile };

  await server.db.update(UserRow, ana.user.id, { status: 'suspended' });
  for (const route of ['getProfile', 'listFollowers', 'listRatings', 'followProfile']) {
    await expect(ben[route](request)).rejects.toMatchObject({ status: 404 });
  }
  await server.db.update(UserRow, ana.user.id, { status: 'active' });
  expect((await ben.getProfile(request)).id).toBe(ana.profile.id);
});
