import fc from 'fast-check';
import { openState, WEEKDAYS } from '@tarima/contract';

// Random profiles and searches, and what each search should find, worked out the slow and plain way.

const TYPES = ['rehearsal_space', 'venue', 'band', 'dj'];
const isPlace = (type) => TYPES.indexOf(type) < 2;
const TOWN_IDS = { Madrid: 3117735, Bilbao: 3128026, Ávila: 3129136, London: 2643743 };
const CITIES = [...Object.keys(TOWN_IDS), 'Zzyzx Alto'];

/** The ways to write each thing. Any of them finds a profile that holds any other. */
const WORDS = [
  ['drums', 'Batería', 'baterias'],
  ['guitar', 'GUITARRAS'],
  ['sótano', 'sotanos'],
  ['cálido', 'Calido'],
  ['window', 'windows'],
  ["Molly's", 'mollys'],
];

const maybe = (arbitrary, oneIn = 2) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(undefined), weight: oneIn - 1 });
const between = (min, max) => fc.integer({ min, max });
const merged = (...parts) => fc.tuple(...parts).map((all) => Object.assign({}, ...all));
const words = (maxLength) =>
  fc.array(fc.constantFrom(...WORDS.flat()), { maxLength }).map((all) => all.join(' '));
const gear = fc.subarray(['drums', 'pa', 'piano']);

/** On coarse grids, so that many share a point or a distance: Madrid, the antimeridian and zero. */
const position = fc
  .tuple(
    fc.constantFrom([40.4, -3.7], [40.4, -3.7], [-17, 180], [0, 0]),
    between(-3, 3),
    between(-3, 3),
  )
  .map(([[lat, lng], north, east]) => ({
    lat: Number((lat + north / 10).toFixed(1)),
    lng: Number((((lng + east / 10 + 180) % 360) - 180).toFixed(1)),
  }));

const time = fc.constantFrom('00:00', '02:00', '10:00', '15:00', '21:00');
const day = fc.record({ opens: time, closes: time }).map((span) => [span]);
const hours = fc.record({ fri: day, sun: day }, { requiredKeys: [] });
const room = fc.record({
  name: fc.constant('R'),
  people: between(2, 8),
  price_hour: between(8, 20).map(String),
  gear,
});

const DETAILS = {
  rehearsal_space: fc.record({ hours, rooms: fc.array(room, { maxLength: 3 }) }),
  venue: fc.record({ hours, capacity: between(100, 500), house_pa: fc.boolean() }),
};

export const profileOf = (type) =>
  merged(
    fc.record({
      bio: words(5),
      city: fc.constantFrom(...CITIES, ...(isPlace(type) ? [] : [''])),
      details: DETAILS[type] ?? fc.constant({}),
    }),
    maybe(position),
  );

export const profiles = fc
  .constantFrom(...TYPES)
  .chain((type) => merged(fc.constant({ type }), profileOf(type)));

const bounds = fc
  .tuple(position, position)
  .map(([a, b]) => [a.lng, Math.min(a.lat, b.lat), b.lng, Math.max(a.lat, b.lat)]);

/** Nearest-first among one type of place with an answer, which has an index of its own. */
export const placeSearches = merged(
  position,
  fc.record({
    q: fc.constant(''),
    limit: between(1, 4),
    bounds: maybe(bounds, 5),
    radius_km: maybe(between(10, 60), 4),
  }),
  fc.oneof(
    fc.record({ type: fc.constant('venue'), capacity_min: between(100, 400) }),
    fc.record({ type: fc.constant('rehearsal_space'), people_min: between(2, 6) }),
  ),
);

export const searches = merged(
  fc.record({
    q: words(2),
    limit: between(3, 30),
    places_only: maybe(fc.boolean(), 4),
    town_id: maybe(fc.constantFrom(...Object.values(TOWN_IDS)), 8),
    bounds: maybe(bounds, 5),
    min_rating: maybe(between(1, 5), 6),
  }),
  fc.oneof(
    merged(position, fc.record({ radius_km: maybe(fc.constantFrom(13, 29, 500, 19_000), 3) })),
    position,
    fc.record({ city: fc.constantFrom(...CITIES) }),
    fc.constant({}),
  ),
  maybe(fc.record({ open_day: fc.constantFrom('fri', 'sat', 'mon'), open_time: time }), 6),
  maybe(
    fc.oneof(
      fc.record({ type: fc.constantFrom(...TYPES) }),
      fc.record({
        people_min: between(2, 6),
        price_hour_max: maybe(between(10, 20)),
        gear: maybe(gear.filter((all) => all.length)),
        currency: fc.constant('EUR'),
      }),
      fc.record({
        capacity_min: between(100, 300),
        capacity_max: maybe(between(300, 500)),
        house_pa: fc.boolean(),
      }),
    ),
  ),
);

export function haversine(a, b) {
  const rad = Math.PI / 180;
  const h =
    Math.sin(((b.lat - a.lat) * rad) / 2) ** 2 +
    Math.cos(a.lat * rad) * Math.cos(b.lat * rad) * Math.sin(((b.lng - a.lng) * rad) / 2) ** 2;
  return 2 * 6371 * Math.atan2(Math.sqrt(h), Math.sqrt(1 - h));
}

function holdsWord({ bio, details }, typed) {
  const held = [...bio.split(' '), ...(details.rooms ?? []).flatMap((each) => each.gear ?? [])];
  return WORDS.find((ways) => ways.includes(typed)).some((way) => held.includes(way));
}

function isWithin({ lat, lng }, [west, south, east, north]) {
  const inLongitude = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return lat !== null && lat >= south && lat <= north && inLongitude;
}

function isOpen({ details }, { open_day, open_time }) {
  const at = new Date(`2024-01-0${WEEKDAYS.indexOf(open_day) + 1}T${open_time}Z`);
  return ['open', 'always_open'].includes(openState(details.hours, 'UTC', at).state);
}

function hasRoom({ details, currency }, search) {
  return details.rooms?.some(
    (each) =>
      each.people >= search.people_min &&
      (!search.price_hour_max ||
        (currency === 'EUR' && Number(each.price_hour) <= search.price_hour_max)) &&
      (search.gear ?? []).every((piece) => each.gear?.includes(piece)),
  );
}

export function matches(profile, search) {
  const { details } = profile;
  return (
    search.q.split(' ').every((typed) => !typed || holdsWord(profile, typed)) &&
    (search.type ? profile.type === search.type : !search.places_only || isPlace(profile.type)) &&
    (!search.town_id || profile.town_id === search.town_id) &&
    (!search.bounds || isWithin(profile, search.bounds)) &&
    (!search.radius_km ||
      (profile.lat !== null && haversine(search, profile) <= search.radius_km)) &&
    (!search.min_rating || profile.rating_avg >= search.min_rating) &&
    (!search.open_day || isOpen(profile, search)) &&
    (!search.people_min || hasRoom(profile, search)) &&
    (!search.capacity_min || details.capacity >= search.capacity_min) &&
    (!search.capacity_max || details.capacity <= search.capacity_max) &&
    (!search.house_pa || details.house_pa)
  );
}

/** Negative if `a` must come before `b`, and zero if either may. */
export function compare(a, b, search) {
  const byRating = b.rating_avg - a.rating_avg || b.rating_count - a.rating_count;
  if (search.lat !== undefined) {
    if (a.lat === b.lat && a.lng === b.lng) return byRating;
    const [toA, toB] = [a, b].map((each) =>
      each.lat === null ? Infinity : haversine(search, each),
    );
    return Math.abs(toA - toB) < 1e-6 ? 0 : toA - toB;
  }
  if (search.city) {
    const isLocal = (each) =>
      each.city === search.city && each.town_id === (TOWN_IDS[search.city] ?? null);
    return isLocal(b) - isLocal(a) || byRating;
  }
  return !a.city - !b.city || a.city.localeCompare(b.city, 'en') || byRating;
}
