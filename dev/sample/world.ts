import type { Context } from '../../server/src/context';
import { castPersonas } from './cast/cast';
import { loadChats } from './load/chats';
import { loadFollows } from './load/follows';
import { backdateHistory } from './load/history';
import { named } from './load/loader';
import { loadMembers } from './load/members';
import { loadModeration } from './load/moderation';
import { loadReviewQueue, publish } from './load/posts';
import { loadRatings } from './load/ratings';
import { loadReactions, loadReposts } from './load/reactions';
import { loadShortlist } from './load/shortlist';
import { createUploader } from './load/uploads';
import { TEST_LOGINS, type TestLogin } from './logins';
import { draftTimeline } from './posts/timeline';

/** Fills an empty database through the server's own services, and gives the logins to try it. */
export async function loadSampleWorld(context: Context): Promise<TestLogin[]> {
  const loader = { ...context, upload: createUploader(context) };
  const members = await loadMembers(loader, castPersonas());
  const admin = named(members, 'Gonzalo Miralles');
  const drafts = draftTimeline(members);
  const localAuthors = drafts.map(({ author }) => author).filter(({ city }) => city === 'Madrid');

  await loadFollows(loader, members, localAuthors);
  // Posts mostly wait for their pictures, and ratings for the database.
  const [posts] = await Promise.all([publish(loader, drafts, admin), loadRatings(loader, members)]);
  await loadReactions(loader, posts, members);
  await loadReposts(loader, posts, members);
  await loadReviewQueue(loader, members, admin);
  await loadChats(loader, members, posts);
  await loadShortlist(loader, members);
  await loadModeration(loader, members, admin);
  await backdateHistory(loader);
  return Object.values(TEST_LOGINS);
}
