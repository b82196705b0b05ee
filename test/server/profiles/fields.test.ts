import { expect, test } from 'vitest';
import {
  cardFacts,
  mostHelpfulMissingField,
  PROFILE_TYPES,
  profileCardSchema,
  toProfileInput,
} from '@tarima/contract';
import { cardJson, presentCard } from '../../../server/src/profiles/cards';
import { upload } from '../../support/media';
import { fullDetails } from '../../support/profile-details';
import { testServer } from '../../support/server';

const server = await testServer();

async function cardOf({ id }) {
  const sql = `SELECT ${cardJson('p')} AS card FROM profiles p WHERE p.id = $1`;
  const [{ card }] = await server.db.query(sql, [id]);
  return profileCardSchema.strict().parse(presentCard(server.context.settings, card));
}

test.each(PROFILE_TYPES)(
  'every field of a %s comes back, and survives its editor',
  async (type) => {
    const details = fullDetails(type);
    const { profile, updateProfile } = await server.member({ type, details, tags: ['rock', 'Ñu'] });
    expect(profile.details).toEqual(details);
    expect(await updateProfile({ params: profile, body: toProfileInput(profile) })).toEqual(
      profile,
    );
    expect(cardFacts(await cardOf(profile), 'es')).toEqual(cardFacts(profile, 'es'));
  },
);

test('a card carries neither a private address nor long answers', async () => {
  const home = await server.member({ type: 'teacher', address: 'Somera 3' });
  expect((await cardOf(home.profile)).address).toBeNull();

  const studio = await server.member({ type: 'studio', details: fullDetails('studio') });
  const card = await cardOf(studio.profile);
  expect(card).toMatchObject({
    address: 'Calle Mayor 1',
    details: { hours: studio.profile.details.hours },
  });
  expect(card.details).not.toHaveProperty('credits');
});

test('the hint leads a place through what it lacks, the most useful first', async () => {
  const ana = await server.member({ type: 'rehearsal_space' });
  const hintAfter = async (body) =>
    mostHelpfulMissingField(await ana.updateProfile({ params: ana.profile, body }))?.path;
  const { id } = await upload(ana);
  const details = { ...fullDetails('rehearsal_space'), storage: false };

  expect(await hintAfter({})).toBe('lat');
  expect(await hintAfter({ lat: 40.41, lng: -3.7 })).toBe('details.rooms');
  expect(await hintAfter({ details: { ...details, hours: null } })).toBe('details.hours');
  expect(await hintAfter({ details })).toBe('avatar_id');
  expect(await hintAfter({ avatar_id: id })).toBe('bio');
  expect(await hintAfter({ bio: 'Dry rooms' })).toBe('photo_ids');
  expect(await hintAfter({ photo_ids: [id] })).toBeUndefined();
});

test('a band is asked for its city first, and not for genres that its tags give', async () => {
  const hintFor = async (input) =>
    mostHelpfulMissingField((await server.member(input)).profile).path;
  expect(await hintFor({})).toBe('city');
  expect(await hintFor({ city: 'Vigo' })).toBe('details.genres');
  expect(await hintFor({ city: 'Vigo', tags: ['Rock'] })).toBe('details.repertoire');
});
