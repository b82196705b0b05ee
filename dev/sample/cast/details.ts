import { isPlace, type PlaceType, type ProfileDetails, type ProfileType } from '@tarima/contract';
import { nth, Random } from '../../../scripts/lib/random';
import { hintedBy, webAddress, type Persona } from './persona';
import { LEVELS, placeDetails, type Detailer } from './place-details';

const ORCHESTRA_KINDS = {
  chamber: /Camerata/,
  big_band: /Big Band/,
  dance: /Verbena/,
  wind: /Vents/,
};

function onTheRoad(random: Random, lowestFee: number): ProfileDetails {
  return {
    fee_from: String(lowestFee + random.int(0, 8) * 50),
    travel_radius: random.pick([50, 100, 200, 400, 600]),
  };
}

const DETAILERS: Record<Exclude<ProfileType, PlaceType>, Detailer> = {
  musician: ({ genres, instrument, rank }, random) => ({
    genres,
    instruments: [instrument, ...nth([['vocals'], [], ['percussion'], ['keyboards']], rank)],
    level: nth(
      ['professional', 'semi_professional', 'amateur', 'semi_professional', 'professional'],
      rank,
    ),
    looking_for: random.some(['band', 'gigs', 'recording', 'jams'], random.int(1, 3)),
  }),
  band: (persona, random) => ({
    ...onTheRoad(random, 400),
    genres: persona.genres,
    repertoire: nth(
      [['originals'], ['originals'], ['originals', 'covers'], ['covers']],
      persona.rank,
    ),
    for_hire: persona.rank % 6 !== 5,
    members: random.int(3, 6),
    players_wanted: random.some(['bass', 'drums', 'keyboards', 'trumpet'], random.int(0, 1)),
    links: [
      `https://music.example.org/${persona.slug}`,
      `https://video.example.org/${persona.slug}`,
    ],
  }),
  duo: ({ genres }, random) => ({
    ...onTheRoad(random, 200),
    genres,
    for_hire: true,
    acoustic: random.chance(0.8),
    own_pa: random.chance(0.6),
  }),
  dj: ({ genres }, random) => ({
    ...onTheRoad(random, 150),
    genres,
    dj_events: random.some(['club', 'festival', 'wedding', 'private_party', 'corporate'], 3),
    own_equipment: random.chance(0.7),
  }),
  orchestra({ name }, random) {
    const orchestra_kind = hintedBy(name, ORCHESTRA_KINDS) ?? 'symphony';
    const isLarge = ['symphony', 'wind'].includes(orchestra_kind);
    const players = isLarge ? random.int(55, 80) : random.int(12, 20);
    return { orchestra_kind, players, for_hire: true, fee_from: String(players * 100) };
  },
  charanga: (_, random) => ({
    ...onTheRoad(random, 450),
    charanga_events: ['town_fiesta', ...random.some(['wedding', 'parade', 'carnival'], 2)],
    players: random.int(8, 14),
  }),
  teacher: ({ instrument, language, rank }, random) => ({
    subjects: [instrument, nth(['music_theory', 'improvisation', 'harmony'], rank)],
    price_hour: String(random.int(16, 38)),
    lesson_places: nth(
      [['online', 'own_place'], ['own_place', 'travels'], ['online', 'travels'], ['online']],
      rank,
    ),
    levels: LEVELS.slice(0, random.int(2, 3)),
    languages: [language, random.pick(['en', 'en', 'fr', 'it'])],
    trial_lesson: random.chance(0.7),
  }),
  sound_lighting: (_, random) => ({
    sound_services: [
      'pa',
      'lighting',
      ...random.some(['stage', 'backline_hire', 'technicians'], 2),
    ],
    largest_audience: random.pick([500, 1500, 3000, 10_000]),
    travel_radius: random.pick([100, 250, 600]),
  }),
  fan: ({ genres }) => ({ favourite_genres: genres }),
};

export function detailsOf(persona: Persona): ProfileDetails {
  const { type, name } = persona;
  const random = new Random(`details of ${name}`);
  const details = isPlace(type)
    ? placeDetails(type, persona, random)
    : DETAILERS[type](persona, random);
  return type === 'fan' ? details : { ...details, website: webAddress(persona) };
}

export function tagsOf({ type, genres, instrument }: Persona): string[] {
  if (type === 'musician') return [instrument, ...genres];
  if (['teacher', 'shop', 'luthier'].includes(type)) return [instrument];
  if (type === 'training_centre') return ['piano', 'guitar'];
  return type === 'sound_lighting' ? [] : genres;
}
