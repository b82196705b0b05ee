import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { NOTIFICATION_TOGGLES } from '@tarima/contract';
import { fireEvent, screen } from 'expo-router/testing-library';
import { createMessage, createNotification, createThread } from '../stand-ins/chat-records';
import { buildComment, buildConcertPost, buildListingPost, buildPost } from '../stand-ins/posts';
import { aPage, aProfile, aUser } from '../stand-ins/records';
import { openApp } from './open-app';

const created_at = '2027-01-01T10:00:00.000Z';
const buildRecord = (fields) => ({ id: randomUUID(), created_at, ...fields });

const admin = aUser({ role: 'admin' });
const ownProfile = aProfile({ user_id: admin.id, own: true });
const venue = aProfile({ type: 'venue', display_name: 'Zubia', distance_km: null });
const member = { ...aUser(), profiles: [aProfile({ display_name: 'DJ Ben' })] };
const post = buildPost();
const listingPost = buildListingPost();
const concertPost = buildConcertPost();
const lessonPost = buildPost({
  kind: 'lesson',
  body: 'Beginners are welcome',
  lesson: {
    subject: 'piano',
    mode: 'both',
    price_per_hour: '20.00',
    currency: 'EUR',
    city: 'Bilbao',
    town_id: null,
  },
});
const comment = buildComment(post, 'Great news');
const rating = buildRecord({
  rater_user_id: admin.id,
  rated_profile_id: venue.id,
  stars: 5,
  text: 'Superb sound',
  author: ownProfile,
  updated_at: created_at,
});
const thread = createThread();
const message = createMessage({ conversation_id: thread.id });
const ticket = buildRecord({
  user_id: member.id,
  member,
  subject: 'Lost poster',
  message: 'Where did it go?',
  status: 'open',
  admin_reply: null,
  answered_at: null,
});
const reportCase = buildRecord({
  target_id: post.id,
  content: { type: 'post', post },
  member,
  author: post.author,
  report_count: 1,
  reasons: [{ reason: 'Spam', count: 1 }],
});
const adminAction = buildRecord({
  admin,
  decision: 'rejected',
  target_type: 'post',
  target_id: post.id,
  member: null,
  revision: 1,
  reason: 'Wrong date',
});
const backlog = { count: 1, oldest_at: created_at };

const answers = {
  getConsoleSummary: () => ({
    posts: backlog,
    reports: backlog,
    tickets: backlog,
    suspended_count: 3,
  }),
  getConversation: () => thread,
  getNotificationToggles: () =>
    Object.fromEntries(NOTIFICATION_TOGGLES.map((toggle) => [toggle, true])),
  getPost: () => post,
  getPostAsAdmin: () => post,
  getProfile: ({ params }) => (params.id === ownProfile.id ? ownProfile : venue),
  getQueueSummary: () => ({ ...backlog, concerts_soon: 0 }),
  listAdminActions: () => aPage([adminAction]),
  listBlocks: () => aPage([{ user_id: venue.user_id, profile: venue, created_at }]),
  listComments: () => aPage([comment]),
  listConcerts: () => aPage([concertPost]),
  listConversations: () => aPage([thread]),
  listFeed: () => aPage([post]),
  listFollowers: () => aPage([aProfile({ display_name: 'A follower' })]),
  listFollowing: () => aPage([aProfile({ display_name: 'A followed band' })]),
  listLessons: () => aPage([lessonPost]),
  listMarketplace: () => ({ ...aPage([listingPost]), corrected: null }),
  listMembers: () => aPage([member]),
  listMessages: () => aPage([message]),
  listMyListings: () => aPage([listingPost]),
  listNearbyPosts: () => ({ ...aPage(), nearby: false }),
  listNotifications: () => aPage([createNotification()]),
  listOwnTickets: () => aPage([ticket]),
  listProfileConcerts: () => aPage([concertPost]),
  listProfilePosts: () => aPage([listingPost]),
  listQueue: () => aPage([{ ...post, status: 'pending' }]),
  listRatings: () => aPage([rating]),
  listReportCases: () => aPage([reportCase]),
  listSavedPlaceIds: () => ({ ids: [venue.id] }),
  listSavedPlaces: () => aPage([venue]),
  listShelves: () => ({ items: [{ kind: 'best_rated', town: null, search: {}, items: [venue] }] }),
  listTickets: () => aPage([ticket]),
};

/** For each file under app/: its URL, and a text that it shows only once its data has loaded. */
const GUEST_ROUTES = [
  ['(guest)/email', '/email', 'Take the stage'],
  ['(guest)/reset', '/reset', 'Reset your password'],
  ['(guest)/welcome', '/welcome', /help@example.org/],
  ['legal/[page]', '/legal/terms', /help@example.org/],
  ['+not-found', '/no-such-screen', 'This link leads nowhere in Tarima.'],
];

const MEMBER_ROUTES = [
  ['(member)/(tabs)/chats', '/chats', 'DJ Ben'],
  ['(member)/(tabs)/discover', '/discover', 'Zubia'],
  ['(member)/(tabs)/index', '/', post.body],
  ['(member)/(tabs)/marketplace', '/marketplace', 'Timple'],
  ['(member)/admin/actions', '/admin/actions', 'Wrong date'],
  ['(member)/admin/index', '/admin', '3 suspended accounts'],
  ['(member)/admin/members', '/admin/members', 'DJ Ben'],
  ['(member)/admin/posts/[id]', `/admin/posts/${post.id}`, post.body],
  ['(member)/admin/queue', '/admin/queue', post.body],
  ['(member)/admin/reports', '/admin/reports', post.body],
  ['(member)/admin/tickets', '/admin/tickets', ticket.subject],
  ['(member)/chat/[id]', `/chat/${thread.id}`, /Is the room free tonight/],
  ['(member)/compose', '/compose?kind=concert', /Las Mareas/],
  ['(member)/concerts', '/concerts', /Aguere/],
  ['(member)/lessons', '/lessons', lessonPost.body],
  ['(member)/my-listings', '/my-listings', 'Timple'],
  ['(member)/notifications', '/notifications', /DJ Ben/],
  ['(member)/post/[id]', `/post/${post.id}`, comment.body],
  ['(member)/profile/[id]/concerts', `/profile/${venue.id}/concerts`, 'Fri 21:00'],
  ['(member)/profile/[id]/edit', `/profile/${ownProfile.id}/edit`, 'Las Mareas'],
  ['(member)/profile/[id]/followers', `/profile/${venue.id}/followers`, 'A follower'],
  ['(member)/profile/[id]/following', `/profile/${venue.id}/following`, 'A followed band'],
  ['(member)/profile/[id]/index', `/profile/${venue.id}`, 'Zubia'],
  ['(member)/profile/[id]/ratings', `/profile/${venue.id}/ratings`, rating.text],
  ['(member)/profile/[id]/stock', `/profile/${venue.id}/stock`, 'Timple'],
  ['(member)/profile/new', '/profile/new', 'Add a profile'],
  ['(member)/saved', '/saved', 'Zubia'],
  ['(member)/settings/blocked', '/settings/blocked', 'Zubia'],
  ['(member)/settings/email', '/settings/email', 'Your e-mail'],
  ['(member)/settings/index', '/settings', admin.email],
  ['(member)/settings/notifications', '/settings/notifications', 'Likes'],
  ['(member)/settings/password', '/settings/password', 'Your password'],
  ['delete-account', '/delete-account', 'Delete my account'],
  ['support/index', '/support', ticket.subject],
  ['support/new', '/support/new', 'Subject'],
];

const REDIRECT_ROUTE = 'sign-in-return';
const FAILURE_TITLE = /^(A string snapped|That did not load|No connection)$/;

async function expectScreen(file, expectedText) {
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  expect(screen).toHaveSegments(file.split('/').filter((segment) => segment !== 'index'));
  expect(screen.queryAllByText(FAILURE_TITLE)).toHaveLength(0);
}

test('every route file has an entry', () => {
  const routeFiles = readdirSync('app', { recursive: true })
    .filter((path) => /\.tsx?$/.test(path) && !/_layout|\+native-intent/.test(path))
    .map((path) => path.replace(/\.tsx?$/, '').replaceAll('\\', '/'));
  const testedFiles = [...GUEST_ROUTES, ...MEMBER_ROUTES].map(([file]) => file);

  expect([...testedFiles, REDIRECT_ROUTE].sort()).toEqual(routeFiles.sort());
});

test.each(GUEST_ROUTES)('%s renders for a guest', async (file, url, expectedText) => {
  await openApp(url, { signedIn: false });

  await expectScreen(file, expectedText);
});

test.each(MEMBER_ROUTES)('%s renders for a member', async (file, url, expectedText) => {
  await openApp(url, { user: admin, profiles: [ownProfile], answers });

  await expectScreen(file, expectedText);
});

test(`${REDIRECT_ROUTE} redirects, because only a browser ends a sign-in there`, async () => {
  await openApp(`/${REDIRECT_ROUTE}`, { signedIn: false });

  expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
});

test('Go back leads a guest from a broken link to Welcome', async () => {
  await openApp('/no-such-screen', { signedIn: false });

  fireEvent.press(await screen.findByText('Go back'));

  await expectScreen('(guest)/welcome', 'Continue with e-mail');
});
