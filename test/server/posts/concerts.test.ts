import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { upload } from '../../support/media';
import { pendingPost, postInput, reviewer } from '../../support/posts';
import { allIds, at, idsOf, problems } from '../../support/requests';
import { testServer } from '../../support/server';

const server = await testServer();
const { approve } = await reviewer(server);
const band = await server.member({ city: 'Madrid' });
const fan = await server.member({ type: 'fan' });

const send = (concert, author = band) => pendingPost(author, 'concert', { concert });
const announce = async (concert) => approve(await send(concert));
const find = (query) => allIds(fan.listConcerts, { query }, 2);

// The server runs in this process, and judges concerts by its clock.
beforeEach(() => void vi.setSystemTime('2027-01-10T12:00:00Z'));
afterAll(() => void vi.useRealTimers());

describe('the fields of a concert', () => {
  test.each(['venue_name', 'address', 'starts_at'])('%s is required', async (field) => {
    const expected = { [`concert.${field}`]: 'required' };
    const concert = { starts_at: '2027-05-01T21:00', [field]: undefined };
    expect(await problems(send(concert))).toEqual(expected);
  });

  test.each([
    [0, { 'concert.poster_media_id': 'required' }],
    [2, { media_ids: 'too_many' }],
  ])('%d posters are rejected', async (length, expected) => {
    const posters = await Promise.all(Array.from({ length }, () => upload(band)));
    const changes = {
      media_ids: posters.map(({ id }) => id),
      concert: { starts_at: '2027-05-01T21:00' },
    };
    expect(await problems(pendingPost(band, 'concert', changes))).toEqual(expected);
  });
});

describe('a concert without a city', () => {
  const concert = { city: undefined, starts_at: '2027-05-01T19:00:00Z' };

  test("takes the posting profile's", async () => {
    expect((await send(concert)).concert).toMatchObject({
      city: 'Madrid',
      local_starts_at: '2027-05-01T21:00',
    });
  });

  test('takes the town at its pin', async () => {
    expect((await send({ ...concert, lat: 37.39, lng: -5.99 })).concert.city).toBe('Sevilla');
  });

  test('can be created and edited by a profile that has no city either', async () => {
    const post = await send(concert, fan);
    expect((await fan.updatePost(at(post, { body: 'Free entry' }))).concert).toEqual(post.concert);
  });
});

describe("the venue's time", () => {
  test.each([
    ['Santa Cruz de Tenerife', '2027-04-03T21:00', '2027-04-03T20:00', '2027-04-03T21:00'],
    ['Santa Cruz de Tenerife', '2027-04-03T22:00:00+02:00', '2027-04-03T20:00', '2027-04-03T21:00'],
    // Summer time begins on 28 March, when 02:30 does not exist, and ends on 31 October.
    ['Madrid', '2027-03-27T21:00', '2027-03-27T20:00', '2027-03-27T21:00'],
    ['Madrid', '2027-03-28T02:30', '2027-03-28T01:30', '2027-03-28T03:30'],
    ['Madrid', '2027-03-28T21:00', '2027-03-28T19:00', '2027-03-28T21:00'],
    ['Madrid', '2027-10-31T02:30', '2027-10-31T00:30', '2027-10-31T02:30'],
    ['Aldea Perdida', '2027-07-01T21:00', '2027-07-01T19:00', '2027-07-01T21:00'],
  ])('%s at %s, entered in Madrid, is %s UTC', async (city, starts_at, utc, shown) => {
    const { concert } = await send({ city, starts_at, time_zone: 'Europe/Madrid' });
    expect(concert).toMatchObject({ starts_at: `${utc}:00.000Z`, local_starts_at: shown });
  });

  test('must be in the future there', async () => {
    const past = { 'concert.starts_at': 'date_in_past' };
    expect(await problems(send({ starts_at: '2026-12-31T21:00' }))).toEqual(past);
    expect(await problems(send({ starts_at: '2027-01-10T13:00' }))).toEqual(past);
    expect((await send({ starts_at: '2027-01-10T13:01' })).status).toBe('pending');
  });

  test('is asked for when nothing tells the time zone', async () => {
    const city = 'Aldea Perdida';
    expect(await problems(send({ city, starts_at: '2027-07-01T21:00' }, fan))).toEqual({
      'concert.city': 'unknown_time_zone',
    });
    const { concert } = await send({ city, starts_at: '2027-07-01T21:00:00-03:00' }, fan);
    expect(concert).toMatchObject({ local_starts_at: '2027-07-01T21:00', time_zone: null });
  });

  test('may have passed by the time a create is sent again, or the text is edited', async () => {
    const body = await postInput(band, 'concert', { concert: { starts_at: '2027-02-01T21:00' } });
    const request = { body, headers: { 'Idempotency-Key': 'old-draft' } };
    const post = await band.createPost(request);
    vi.setSystemTime('2027-02-05T12:00:00Z');

    expect((await band.createPost(request)).id).toBe(post.id);
    expect((await band.updatePost(at(post, { body: 'Thanks!' }))).concert).toEqual(post.concert);
    const moved = band.updatePost(at(post, { concert: { starts_at: '2027-02-02T21:00' } }));
    expect(await problems(moved)).toEqual({ 'concert.starts_at': 'date_in_past' });
  });
});

test('a concert leaves the lists six hours after it starts, also when the clocks change', async () => {
  const post = await announce({ city: 'Zamora', starts_at: '2027-03-27T23:00' });
  vi.setSystemTime('2027-03-28T03:59:59Z');
  expect(await find({ city: 'Zamora' })).toEqual([post.id]);
  vi.setSystemTime('2027-03-28T04:00:00Z');
  expect(await find({ city: 'Zamora' })).toEqual([]);
  expect(await idsOf(fan.listProfileConcerts(at(band.profile)))).not.toContain(post.id);
  expect((await fan.getPost(at(post))).id).toBe(post.id);
});

test('the six hours are elapsed time when summer time ends and an hour repeats', async () => {
  const post = await announce({ city: 'Cuenca', starts_at: '2027-10-30T23:00' });
  vi.setSystemTime('2027-10-31T02:59:59Z');
  expect(await find({ city: 'Cuenca' })).toEqual([post.id]);
  vi.setSystemTime('2027-10-31T03:00:00Z');
  expect(await find({ city: 'Cuenca' })).toEqual([]);
});

test("concerts run by date, and a range means each venue's own days", async () => {
  const [after, mexico, tokyo, smallHours] = await Promise.all([
    announce({ city: 'Madrid', starts_at: '2028-06-03T20:00' }),
    announce({ city: 'Mexico City', starts_at: '2028-06-02T23:59' }),
    announce({ city: 'Tokyo', starts_at: '2028-06-02T00:00' }),
    announce({ city: 'Madrid', starts_at: '2028-06-03T01:00' }),
  ]);
  const from = '2028-06-02';
  expect(await find({ from })).toEqual([tokyo.id, mexico.id, smallHours.id, after.id]);
  expect(await find({ from, to: from })).toEqual([tokyo.id, mexico.id]);
  expect(await find({ from, to: '2028-06-03T04:59', city: 'madrid' })).toEqual([smallHours.id]);
});

test('a bound with a UTC offset is an instant, whatever the venue’s clock shows', async () => {
  const instant = '2027-09-10T19:00:00Z';
  const [mexico, tokyo] = await Promise.all([
    announce({ city: 'Mexico City', starts_at: instant }),
    announce({ city: 'Tokyo', starts_at: instant }),
    announce({ city: 'Madrid', starts_at: '2027-09-10T20:59' }),
    announce({ city: 'Madrid', starts_at: '2027-09-10T21:01' }),
  ]);
  expect(await find({ from: instant, to: instant })).toEqual([mexico.id, tokyo.id]);
});

test("a concert shows on its venue's profile until the venue's owner unlinks it", async () => {
  const venue = await server.member({ type: 'venue', city: 'Las Palmas de Gran Canaria' });
  const concert = { city: undefined, starts_at: '2027-05-01T21:00' };
  const post = await announce({ ...concert, venue_profile_id: venue.profile.id });
  const hosted = () => idsOf(fan.listProfileConcerts(at(venue.profile)));
  expect(post.concert).toMatchObject({ city: venue.profile.city, time_zone: 'Atlantic/Canary' });
  expect(await hosted()).toEqual([post.id]);

  await expect(fan.unlinkVenue(at(post))).rejects.toMatchObject({ status: 403 });
  await venue.unlinkVenue(at(post));
  expect(await hosted()).toEqual([]);
  expect((await fan.getPost(at(post))).concert).toEqual({
    ...post.concert,
    venue_profile_id: null,
  });

  expect(await problems(send({ ...concert, venue_profile_id: fan.profile.id }))).toEqual({
    'concert.venue_profile_id': 'not_a_venue',
  });
});

describe('the pin of a linked venue', () => {
  async function announceAtNewVenue() {
    const venue = await server.member({ type: 'venue', lat: 40.42, lng: -3.7 });
    const post = await announce({
      venue_profile_id: venue.profile.id,
      starts_at: '2027-05-01T21:00',
    });
    return { venue, post };
  }

  test('leaves the concert when the venue is unlinked', async () => {
    const { venue, post } = await announceAtNewVenue();
    await venue.unlinkVenue(at(post));
    expect(post.concert).toMatchObject({ lat: 40.42, lng: -3.7 });
    expect((await fan.getPost(at(post))).concert).toMatchObject({ lat: null, lng: null });
  });

  test('is replaced, with the city, when another venue is linked', async () => {
    const { post } = await announceAtNewVenue();
    const expected = { city: 'Bilbao', lat: 43.26, lng: -2.93 };
    const { profile } = await server.member({ type: 'venue', ...expected });
    const moved = await band.updatePost(at(post, { concert: { venue_profile_id: profile.id } }));
    expect(moved.concert).toMatchObject(expected);
  });
});

test('the poster may be named in the concert, and replaced there', async () => {
  const [first, second] = await Promise.all([upload(band), upload(band)]);
  const concert = { poster_media_id: first.id, starts_at: '2027-05-01T21:00' };
  const post = await pendingPost(band, 'concert', { media_ids: [], concert });
  expect(post).toMatchObject({ media: [{ id: first.id }], concert: { poster_media_id: first.id } });
  const edited = await band.updatePost(at(post, { concert: { poster_media_id: second.id } }));
  expect(edited.media).toMatchObject([{ id: second.id }]);
});

test('a cancellation needs no review, and reaches the calendar file', async () => {
  const post = await announce({
    venue_name: 'Rock; Roll, Bar',
    city: 'Ávila',
    starts_at: '2027-08-14T22:30',
    ticket_url: 'example.org/tickets',
  });
  const { headers, body } = await fan.raw('getConcertCalendar', at(post));
  expect(headers.get('Content-Type')).toContain('text/calendar');
  expect(body.split('\r\n')).toEqual(
    expect.arrayContaining([
      'DTSTART:20270814T203000Z',
      'SUMMARY:Los Ensayos · Rock\\; Roll\\, Bar',
      'URL;VALUE=URI:https://example.org/tickets',
      'STATUS:CONFIRMED',
    ]),
  );

  await expect(fan.cancelConcert(at(post))).rejects.toMatchObject({ status: 403 });
  expect(await band.cancelConcert(at(post))).toMatchObject({
    status: 'approved',
    concert: { cancelled: true },
  });
  expect(await find({ city: 'avila' })).toEqual([post.id]);
  expect(await fan.getConcertCalendar(at(post))).toContain('STATUS:CANCELLED');
  expect((await band.reinstateConcert(at(post))).concert.cancelled).toBe(false);
});
