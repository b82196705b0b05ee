import { expect, test } from 'vitest';
import { buildTimeline } from '@/components/chat/timeline';
import { createMessage } from '../stand-ins/chat-records';

const USER_ID = 'user';
const QUEUED = { clientId: 'client-1', createdAt: '2027-01-01T10:00:00.000Z', body: 'Hello' };

const createMessageAt = (localTime, sender_id = USER_ID) =>
  createMessage({ sender_id, created_at: new Date(localTime).toISOString() });

test('a queued message that is already stored appears once', () => {
  const stored = createMessage({ sender_id: USER_ID, client_id: QUEUED.clientId });

  expect(buildTimeline([stored], [QUEUED], USER_ID)).toMatchObject([
    { type: 'stored', key: QUEUED.clientId },
  ]);
});

test('the peer’s message with the same client_id does not hide a queued one', () => {
  const stored = createMessage({ sender_id: 'peer', client_id: QUEUED.clientId });

  expect(buildTimeline([stored], [QUEUED], USER_ID).map(({ type }) => type)).toEqual([
    'stored',
    'queued',
  ]);
});

test('a day starts at local midnight', () => {
  const messages = ['2027-01-01T09:00', '2027-01-01T23:59', '2027-01-02T00:01'].map((time) =>
    createMessageAt(time),
  );

  expect(buildTimeline(messages, [], USER_ID).map(({ startsDay }) => startsDay)).toEqual([
    true,
    false,
    true,
  ]);
});

test('a group ends after five minutes or when the sender changes', () => {
  const messages = [
    createMessageAt('2027-01-01T10:00'),
    createMessageAt('2027-01-01T10:05'),
    createMessageAt('2027-01-01T10:11'),
    createMessageAt('2027-01-01T10:11', 'peer'),
  ];

  expect(buildTimeline(messages, [], USER_ID).map(({ startsGroup }) => startsGroup)).toEqual([
    true,
    false,
    true,
    true,
  ]);
});
