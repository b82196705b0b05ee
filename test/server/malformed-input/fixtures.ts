import { accepted, connectSocket } from '../../../dev/sockets';
import { openWith } from '../../support/chat';
import { upload } from '../../support/media';
import { pendingPost, reviewer } from '../../support/posts';

const MADRID = { city: 'Madrid', lat: 40.42, lng: -3.7 };

/** Creates one record of each kind around `member`, who is also an admin, and returns their ids. */
export async function createFixtures(server) {
  const { publish } = await reviewer(server);
  const member = await server.member({ type: 'venue', ...MADRID });
  const peer = await server.member(MADRID);
  const bystander = await server.member();
  await server.db.query(`UPDATE users SET role = 'admin' WHERE id = $1`, [member.user.id]);

  const post = await publish(peer, 'photo');
  const conversation = await openWith(member, peer.profile);
  const socket = await connectSocket(server.url, peer.token);
  const greeting = { conversation_id: conversation.id, body: 'Hello' };
  const { message } = await accepted(socket.emitWithAck('message:send', greeting));
  socket.disconnect();
  await member.createReport({ body: { target_type: 'post', target_id: post.id, reason: 'spam' } });

  const rooms = { type: 'rehearsal_space', display_name: 'Rooms', address: 'Calle 1', ...MADRID };
  const records = {
    post,
    conversation,
    message,
    profile: await member.createProfile({ body: rooms }),
    venue: member.profile,
    peer: peer.profile,
    bystander: bystander.profile,
    bystanderUser: bystander.user,
    pending: await pendingPost(peer),
    secondPending: await pendingPost(peer),
    listing: await publish(member, 'marketplace'),
    concert: await publish(member, 'concert', { concert: { venue_profile_id: member.profile.id } }),
    lesson: await publish(member, 'lesson'),
    offer: await publish(member, 'offer'),
    repost: await member.createRepost({ params: { id: post.id }, body: {} }),
    comment: await member.createComment({ params: { id: post.id }, body: { body: 'Nice' } }),
    ticket: await member.createTicket({ body: { subject: 'Help', message: 'Please' } }),
    publicMedia: post.media[0],
    unusedImage: await upload(member),
    unusedAudio: await upload(member, 'audio'),
    notification: (await member.listNotifications()).items[0],
    reportCase: (await member.listReportCases()).items.find((item) => item.target_id === post.id),
  };
  const ids = Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));
  return { member, ids };
}
