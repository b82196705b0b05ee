import { randomUUID } from 'node:crypto';
import { aProfile } from './records';

export const createMessage = (changes = {}) => ({
  id: randomUUID(),
  conversation_id: randomUUID(),
  seq: 1,
  sender_id: randomUUID(),
  client_id: null,
  body: 'Is the room free tonight?',
  image_url: null,
  image: null,
  about: null,
  created_at: '2027-01-01T10:00:00.000Z',
  read_at: null,
  ...changes,
});

export const createThread = (changes = {}) => ({
  id: randomUUID(),
  member_user_ids: [randomUUID(), randomUUID()],
  own_profile: aProfile(),
  peer_profile: aProfile({ display_name: 'DJ Ben' }),
  peer_deleted: false,
  last_message: null,
  last_message_at: null,
  unread_count: 0,
  peer_read_seq: 0,
  blocked_by: null,
  can_send: true,
  next_about: null,
  ...changes,
});

export const createNotification = (changes = {}) => ({
  id: randomUUID(),
  kind: 'follow',
  ref_id: randomUUID(),
  read: false,
  created_at: '2027-01-01T10:00:00.000Z',
  actors: [aProfile({ display_name: 'DJ Ben' })],
  actor_count: 1,
  post: null,
  profile: null,
  conversation: null,
  comment: null,
  rating: null,
  ...changes,
});
