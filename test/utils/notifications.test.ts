import { beforeAll, expect, test } from 'vitest';
import { i18n, loadLanguage } from '@/locales/i18n';
import { describeNotification, getPeriod } from '@/utils/notifications';
import { createMessage, createNotification, createThread } from '../stand-ins/chat-records';

const ACTORS = ['Ane', 'Iker', 'Maite'].map((display_name) => ({ display_name }));

const describeIn = (language, changes) =>
  describeNotification(createNotification(changes), i18n.getFixedT(language));

beforeAll(() => Promise.all(['en', 'es'].map(loadLanguage)));

test.each([
  ['en', 1, 'Ane liked your post'],
  ['en', 2, 'Ane and Iker liked your post'],
  ['en', 40, 'Ane and 39 others liked your post'],
  ['es', 1, 'A Ane le gusta tu publicación'],
  ['es', 3, 'A Ane y 2 más les gusta tu publicación'],
])('the title in %s for %i actors is "%s"', (language, actor_count, expected) => {
  const actors = ACTORS.slice(0, actor_count);

  expect(describeIn(language, { kind: 'like', actors, actor_count }).title).toBe(expected);
});

test('a hidden actor is counted without being named', () => {
  const { title } = describeIn('en', { kind: 'like', actors: [ACTORS[0]], actor_count: 2 });

  expect(title).toBe('Ane and 1 other liked your post');
});

test('a rating shows its stars and its text', () => {
  const { body } = describeIn('en', { kind: 'rating', rating: { stars: 4, text: 'Tight set' } });

  expect(body).toBe('★★★★\u00a0• Tight set');
});

test('a message without text is described as a photo', () => {
  const conversation = createThread({ last_message: createMessage({ body: null, image: {} }) });

  expect(describeIn('en', { kind: 'message', conversation }).body).toBe('Photo');
});

test.each([
  ['2027-01-10T00:00', 'today'],
  ['2027-01-09T23:59', 'week'],
  ['2027-01-03T00:00', 'week'],
  ['2027-01-02T23:59', 'earlier'],
])('on 10 January, %s belongs to the period "%s"', (createdAt, expected) => {
  expect(getPeriod(createdAt, new Date('2027-01-10T15:00'))).toBe(expected);
});
