import { expect, test } from 'vitest';
import { findOpeningText } from '@/utils/conversations';
import { createMessage, createThread } from '../stand-ins/chat-records';
import { aProfile } from '../stand-ins/records';

const USER_ID = 'user';
const NEW_THREAD = createThread({ peer_profile: aProfile({ type: 'venue' }) });

const createConversation = ({ type = 'venue', ...message }) =>
  createThread({
    peer_profile: aProfile({ type }),
    last_message: createMessage({ sender_id: USER_ID, ...message }),
  });

test('the opening text is that of the latest conversation with one', () => {
  const conversations = [{ body: null }, { body: 'Latest' }, { body: 'Older' }].map(
    createConversation,
  );
  expect(findOpeningText(conversations, NEW_THREAD, USER_ID)).toBe('Latest');
});

test.each([
  ['a received message', { sender_id: 'peer' }],
  ['a later message', { seq: 2 }],
  ['a message to another type of profile', { type: 'luthier' }],
])('%s is no opening text', (_name, changes) => {
  expect(findOpeningText([createConversation(changes)], NEW_THREAD, USER_ID)).toBeNull();
});
