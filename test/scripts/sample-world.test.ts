import {
  newPostSchema,
  POST_KINDS,
  PROFILE_TYPES,
  thisWeekend,
  tonight,
  WEEKDAYS,
} from '@tarima/contract';
import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { castPersonas } from '../../dev/sample/cast/cast';
import { detailsOf } from '../../dev/sample/cast/details';
import { draftTimeline } from '../../dev/sample/posts/timeline';
import { draftQueue } from '../../dev/sample/posts/unreviewed';

const cast = castPersonas();

function detailsIn(city, type) {
  return cast.filter((persona) => persona.city === city && persona.type === type).map(detailsOf);
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test('the cast has every type, and no name twice', () => {
  expect(new Set(cast.map(({ type }) => type))).toEqual(new Set(PROFILE_TYPES));
  const slugs = cast.map(({ slug }) => slug);
  expect(slugs.filter((slug, index) => slugs.indexOf(slug) !== index)).toEqual([]);
});

test.each(WEEKDAYS)('Madrid has rooms for five with drums, under €15, at nine on %s', (day) => {
  const fits = (room) =>
    room.people >= 5 && room.gear.includes('drums') && Number(room.price_hour) < 15;
  const coversNine = ({ opens, closes }) =>
    opens <= '21:00' && (closes > '21:00' || closes <= opens);
  const found = detailsIn('Madrid', 'rehearsal_space').filter(
    ({ rooms, hours }) => rooms.some(fits) && hours[day]?.some(coversNine),
  );
  expect(found.length).toBeGreaterThanOrEqual(3);
});

test('Bilbao has venues for 200 to 400 with a PA', () => {
  const found = detailsIn('Bilbao', 'venue').filter(
    ({ capacity, house_pa }) => capacity >= 200 && capacity <= 400 && house_pa,
  );
  expect(found.length).toBeGreaterThanOrEqual(3);
});

test.each(['2027-03-01T09:00', '2027-03-06T23:50', '2027-03-07T22:30', '2027-03-10T01:15'])(
  'loaded at %s, all ten kinds are valid, with concerts tonight and this weekend',
  (now) => {
    vi.stubEnv('TZ', 'Europe/Madrid');
    vi.setSystemTime(`${now}+01:00`);
    const posts = [...draftTimeline(cast), ...draftQueue(cast)].map(({ input, files = [] }) =>
      newPostSchema.parse({ ...input, media_ids: files.map(() => randomUUID()) }),
    );
    expect(new Set(posts.map(({ kind }) => kind))).toEqual(new Set(POST_KINDS));
    const starts = posts
      .filter(({ concert }) => concert?.city === 'Madrid')
      .map(({ concert }) => concert.starts_at);
    for (const { from, to } of [tonight(), thisWeekend()]) {
      expect(starts.filter((start) => start >= from && start <= to).length).toBeGreaterThan(1);
    }
  },
);
