import type { PlaceType, ProfileDetails, Room } from '@tarima/contract';
import { nth, type Random } from '../../../scripts/lib/random';
import { ALWAYS_OPEN, TIMETABLES } from './hours';
import { hintedBy, type InBothLanguages, type Persona } from './persona';

export type Detailer = (persona: Persona, random: Random) => ProfileDetails;

const ROOM_NAMES: InBothLanguages = {
  es: ['Sala Grande', 'Sala Roja', 'Cabina', 'Sala Azul', 'El Altillo'],
  en: ['Big Room', 'Red Room', 'Booth', 'Blue Room', 'The Loft'],
};

const ROOM_PLANS = [
  { people: 8, surcharge: 6, gear: ['drums', 'guitar_amp', 'bass_amp', 'pa', 'piano'] },
  { people: 5, surcharge: 3, gear: ['drums', 'guitar_amp', 'bass_amp', 'pa'] },
  { people: 2, surcharge: 0, gear: ['drums'] },
  { people: 4, surcharge: 1.5, gear: ['guitar_amp', 'bass_amp', 'pa'] },
  { people: 6, surcharge: 2, gear: ['pa', 'piano'] },
];

function rooms({ language, rank }: Persona, random: Random): Room[] {
  const cheapest = nth([9, 7, 13, 8, 10, 6, 14], rank);
  return ROOM_PLANS.slice(0, nth([4, 3, 2, 5], rank)).map(({ people, surcharge, gear }, index) => ({
    name: nth(ROOM_NAMES[language], index),
    people,
    gear,
    area: people * 4 + random.int(0, 5),
    price_hour: (cheapest + surcharge).toFixed(2),
    ...(random.chance(0.5) && { price_month: String(cheapest * 10 + people * 35) }),
  }));
}

const VENUE_KINDS = {
  theatre: /Teatr/,
  bar: /Café|Bar |Taberna|Cellar/,
  hall: /Auditorio|Hall/,
  open_air: /Terraza|Patio/,
};

const CAPACITIES: Record<string, number[]> = {
  bar: [60, 90, 120],
  theatre: [380, 520],
  hall: [900, 1400],
  open_air: [450, 700],
};
const CLUB_CAPACITIES = [280, 220, 350, 150, 300, 400, 250, 600];

export function venueKind({ name }: Persona): string {
  return hintedBy(name, VENUE_KINDS) ?? 'club';
}

const SPECIALITIES: Record<string, ProfileDetails> = {
  guitar: { families: ['guitars', 'amplifiers'], brands: 'Fender, Gibson, Alhambra, Vox, Boss' },
  violin: { families: ['bowed'] },
  piano: { families: ['keyboards'], brands: 'Yamaha, Kawai, Roland' },
  drums: { families: ['drums', 'traditional'], brands: 'Tama, Pearl, Zildjian, Meinl' },
  saxophone: { families: ['woodwind', 'brass'], brands: 'Selmer, Buffet, Bach, Yamaha' },
  synthesizer: { families: ['keyboards', 'pro_audio'], brands: 'Korg, Moog, Arturia, Shure' },
};

export const LEVELS = ['beginner', 'intermediate', 'advanced'];

const DETAILERS: Record<PlaceType, Detailer> = {
  rehearsal_space: (persona, random) => ({
    rooms: rooms(persona, random),
    access_24h: nth(TIMETABLES.rehearsal_space, persona.rank) === ALWAYS_OPEN,
    storage: random.chance(0.7),
    shared_lets: random.chance(0.5),
  }),
  venue(persona, random) {
    const venue_kind = venueKind(persona);
    const capacity = nth(CAPACITIES[venue_kind] ?? CLUB_CAPACITIES, persona.rank);
    return {
      venue_kind,
      capacity,
      genres: persona.genres,
      stage_size: 6 + Math.round(capacity / 16),
      house_pa: persona.rank % 7 !== 6,
      backline: random.chance(0.55),
      sound_engineer: random.chance(0.8),
      deal: random.some(['hire', 'door_split', 'fee'], random.int(1, 2)),
      curfew: random.pick(['23:30', '00:00', '00:30']),
      age_limit: venue_kind === 'club' ? random.pick(['over_16', 'over_18']) : 'all_ages',
    };
  },
  studio(_, random) {
    const hourly = random.int(5, 12) * 5;
    return {
      studio_services: [
        'recording',
        'mixing',
        ...random.some(['mastering', 'production', 'podcast'], random.int(1, 3)),
      ],
      price_hour: String(hourly),
      price_day: String(hourly * 7),
      engineer_included: random.chance(0.75),
      live_room_area: random.int(4, 16) * 5,
      studio_gear: random
        .some(
          [
            'Neumann U87',
            'Coles 4038',
            'API 1608',
            'Studer A80',
            'Pro Tools',
            'Fender Rhodes',
            'Genelec 8050',
            'Urei 1176',
          ],
          5,
        )
        .join(', '),
      credits: random
        .some(
          [
            'Marea Lunar',
            'Las Interinas',
            'Sal y Cobre',
            'Paper Foxes',
            'Euri Beltza',
            'Nieve en Agosto',
          ],
          3,
        )
        .join(', '),
    };
  },
  shop: ({ instrument, rank }, random) => ({
    ...SPECIALITIES[instrument],
    stock: rank % 4 === 3 ? ['new'] : ['new', 'used'],
    rental: rank % 3 !== 1,
    repairs: rank % 4 !== 2,
    trade_in: random.chance(0.5),
  }),
  training_centre: (_, random) => ({
    subjects: [
      'piano',
      'guitar',
      'music_theory',
      ...random.some(
        [
          'vocals',
          'drums',
          'bass',
          'violin',
          'saxophone',
          'harmony',
          'music_production',
          'ensemble',
        ],
        4,
      ),
    ],
    ages: ['toddlers', 'children', 'teenagers', 'adults'].slice(random.int(0, 2)),
    levels: LEVELS.slice(0, random.int(2, 3)),
    online: random.chance(0.5),
    qualifications: random.chance(0.4),
    monthly_fee: String(random.int(8, 18) * 5),
    trial_lesson: random.chance(0.8),
  }),
  luthier: ({ instrument }, random) => ({
    families: SPECIALITIES[instrument]?.families,
    luthier_services: [
      'repair',
      'set_up',
      ...random.some(['building', 'restoration'], random.int(1, 2)),
    ],
    turnaround: random.pick([3, 5, 7, 10, 14]),
  }),
};

/** London's are from the range that is kept for fiction. */
function phoneOf({ serial, country }: Persona): string {
  const exchange = country === 'GB' ? '+442079460' : '+34600000';
  return exchange + String(serial).padStart(3, '0');
}

export function placeDetails(type: PlaceType, persona: Persona, random: Random): ProfileDetails {
  return {
    ...DETAILERS[type](persona, random),
    hours: nth(TIMETABLES[type], persona.rank),
    step_free: persona.serial % 4 !== 2,
    parking: random.chance(0.45),
    phone: phoneOf(persona),
  };
}
