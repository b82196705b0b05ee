import { randomUUID } from 'node:crypto';
import { check } from '@tarima/contract';
import { expect, test } from 'vitest';
import { buildPostInput, hasContent, listAttachments } from '@/utils/post-form';
import { changePostingProfile, createEmptyValues } from '@/utils/post-form-defaults';
import { createPostFormSchema } from '@/utils/post-form-schema';
import { aProfile } from '../stand-ins/records';

const band = aProfile();
const shop = aProfile({ type: 'shop', city: 'London', currency: 'GBP' });
const venue = aProfile({ type: 'venue', display_name: 'El Sótano', address: 'Calle Luna 6' });

const createFiles = (type, count) =>
  Array.from({ length: count }, () => ({ id: randomUUID(), type }));

function getProblemCodes(values, savedStart) {
  const { fields = {} } = check(createPostFormSchema(savedStart), values);
  return Object.fromEntries(Object.entries(fields).map(([path, { code }]) => [path, code]));
}

function createConcert(date, time) {
  const values = createEmptyValues('concert', venue);
  values.attachments.image = createFiles('image', 1);
  return { ...values, concert: { ...values.concert, date, time } };
}

test.each([
  ['photo', ['attachments.image']],
  ['video', ['attachments.video']],
  ['audio', ['attachments.audio']],
  ['text', ['body']],
  ['link', ['links.0.url']],
  ['playlist', ['links.0.url']],
  ['offer', ['offer.title']],
  ['lesson', ['lesson.subject']],
  ['marketplace', ['attachments.image', 'listing.title', 'listing.price']],
  [
    'concert',
    ['attachments.image', 'concert.date', 'concert.time', 'concert.venue_name', 'concert.address'],
  ],
])('an empty %s form requires %j', (kind, paths) => {
  const expected = Object.fromEntries(paths.map((path) => [path, 'required']));
  expect(getProblemCodes(createEmptyValues(kind, band))).toEqual(expected);
});

test('a cover does not replace the video', () => {
  const values = createEmptyValues('video', band);
  values.attachments.image = createFiles('image', 1);
  expect(getProblemCodes(values)).toEqual({ 'attachments.video': 'required' });
});

test.each([
  [8, undefined],
  [9, 'too_many'],
])('a listing with %i photos has the problem %s', (count, expected) => {
  const values = createEmptyValues('marketplace', shop);
  values.attachments.image = createFiles('image', count);
  expect(getProblemCodes(values)['attachments.image']).toBe(expected);
});

test('a past start is refused at the date field', () => {
  const values = createConcert('2020-05-01', '21:00');
  expect(getProblemCodes(values)).toEqual({ 'concert.date': 'date_in_past' });
});

test('an edit may keep a start that has passed', () => {
  expect(getProblemCodes(createConcert('2020-05-01', '21:00'), '2020-05-01T21:00')).toEqual({});
});

test('a playlist drops its trailing blank rows', () => {
  const values = createEmptyValues('playlist', band);
  values.links.unshift({ url: 'example.org', title: '' });
  expect(buildPostInput(values, []).links).toEqual([{ url: 'example.org', title: null }]);
});

test("a venue's prefilled concert is not yet a draft", () => {
  expect(hasContent(createEmptyValues('concert', venue))).toBe(false);
});

test('another posting profile brings its own defaults', () => {
  const { listing } = changePostingProfile(createEmptyValues('marketplace', band), band, shop);
  expect(listing).toMatchObject({ seller_kind: 'shop', city: 'London', currency: 'GBP' });
});

test('another posting profile changes neither an entered city nor the currency of a price', () => {
  const values = createEmptyValues('marketplace', band);
  Object.assign(values.listing, { city: 'Vigo', price: '40.00' });
  const { listing } = changePostingProfile(values, band, shop);
  expect(listing).toMatchObject({ city: 'Vigo', currency: 'EUR' });
});

function createVideoPost(videoCount, coverCount) {
  const values = createEmptyValues('video', band);
  values.attachments.image = createFiles('image', coverCount);
  values.attachments.video = createFiles('video', videoCount).map((video) => ({
    ...video,
    source: 'device',
    frame: createFiles('image', 1)[0],
  }));
  return values;
}

test("a video post without a cover takes its first video's frame", () => {
  const values = createVideoPost(2, 0);
  const { video } = values.attachments;

  expect(listAttachments(values)).toEqual([...video, video[0].frame]);
});

test('a chosen cover replaces the frame', () => {
  const values = createVideoPost(1, 1);
  const { video, image } = values.attachments;

  expect(listAttachments(values)).toEqual([...video, ...image]);
});

test('the frame is omitted from a post that already has ten files', () => {
  const values = createVideoPost(10, 0);

  expect(listAttachments(values)).toEqual(values.attachments.video);
});
