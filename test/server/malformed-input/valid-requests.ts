import { randomUUID } from 'node:crypto';
import { inDays } from '../../support/posts';
import { fullDetails } from '../../support/profile-details';

const MADRID_ID = 3117735;
const NOW = new Date().toISOString();
const position = { lat: 40.42, lng: -3.7 };
const city = { city: 'Madrid', town_id: MADRID_ID };
const bounds = '-4,40,-3,41';
const login = { email: 'ana@example.org', password: 'una guitarra azul' };
const handover = { code: 'code', verifier: 'v'.repeat(32) };
const facebook = { provider: 'facebook' };
const verdict = { revision: 1, reason: 'spam' };
const page = { cursor: [NOW, randomUUID()], limit: 2 };
const search = { q: 'ensayo en madrid', ...position, radius_km: 50 };
const concert = {
  venue_name: 'Sala',
  address: 'Calle 1',
  starts_at: `${inDays(30)}T21:00`,
  ticket_url: 'example.org',
  time_zone: 'Europe/Madrid',
  city: 'An unlisted village',
  town_id: null,
  venue_profile_id: null,
  ...position,
};
const concertPage = { cursor: [`${inDays(1)}T21:00`, randomUUID()] };
const lesson = { subject: 'guitar', mode: 'both', price_per_hour: '20', currency: 'EUR', ...city };
const listing = { deal: 'rent', rent_period: 'day', title: 'Bass', price: '9.50', currency: 'EUR' };
const offer = { title: 'Half price', valid_until: inDays(3) };
const profile = {
  display_name: 'Rooms',
  bio: 'Six rooms',
  address: 'Calle 1',
  country: 'ES',
  currency: 'EUR',
  tags: ['rock'],
  ...city,
  ...position,
};

// Each example is [route name, request]. A request with `isRefused` lacks only a secret that the
// server issued, and one with `usesNewAccount` runs on an account made for that one request.

const createReads = (ids) => [
  ...[
    'getHealth',
    'getReadiness',
    'getAbout',
    'getMe',
    'exportAccount',
    'getInbox',
    'listSavedPlaceIds',
    'countUnreadNotifications',
    'getNotificationToggles',
    'getConsoleSummary',
    'getQueueSummary',
    'getHomePage',
    'getTermsPage',
    'getPrivacyPage',
    'getDeletionPage',
    'getCreditsPage',
    'getOpenApi',
  ].map((name) => [name, {}]),
  ...[
    'listFeed',
    'listBlocks',
    'listConversations',
    'listNotifications',
    'listMyListings',
    'listOwnTickets',
    'listTickets',
    'listQueue',
    'listAdminActions',
    'listReportCases',
    'listMembers',
  ].map((name) => [name, { query: page }]),
  ...['listFollowers', 'listFollowing', 'listRatings', 'listProfilePosts'].map((name) => [
    name,
    { params: { id: ids.peer }, query: page },
  ]),
  ...['getPost', 'getPostAsAdmin', 'getPostPage'].map((name) => [
    name,
    { params: { id: ids.post } },
  ]),
  ...['getProfile', 'getProfilePage'].map((name) => [name, { params: { id: ids.venue } }]),
  ...['countProfiles', 'listMarkers'].map((name) => [name, { query: { ...search, bounds } }]),
  ['searchProfiles', { query: search }],
  ['searchProfiles', { query: { open_day: 'fri', open_time: '21:00', type: 'rehearsal_space' } }],
  ['searchProfiles', { query: { ...position, cursor: [0, 0, 0, '', 0, ids.peer] } }],
  ['searchProfiles', { query: { cursor: [0, 0, 0, '', 0, ids.peer] } }],
  ['listShelves', { query: position }],
  ['listSavedPlaces', { query: { ...page, ...position } }],
  ['listNearbyPosts', { query: { ...page, ...position } }],
  ['listMarketplace', { query: { ...page, q: 'fender', price_min: '1', ...city } }],
  ['listMarketplace', { query: { sort: 'price_asc', cursor: [100, ids.post] } }],
  ['listLessons', { query: { ...page, subject: 'guitar', city: 'Madrid' } }],
  ['listConcerts', { query: { ...concertPage, from: inDays(1), to: `${inDays(40)}T21:00` } }],
  ['listProfileConcerts', { params: { id: ids.venue }, query: concertPage }],
  ['getConcertCalendar', { params: { id: ids.concert } }],
  ['listComments', { params: { id: ids.post }, query: page }],
  ['getConversation', { params: { id: ids.conversation } }],
  ['listMessages', { params: { id: ids.conversation }, query: { cursor: 5 } }],
  ['getNotification', { params: { id: ids.notification } }],
  ['getMediaFile', { params: { id: ids.publicMedia }, query: { expires: 1, signature: 'a' } }],
  ['getPageAsset', { params: { name: 'mark.svg' } }],
  ['suggestTowns', { query: { q: 'madr', country: 'ES' } }],
  ['getNearestTown', { query: position }],
  ['listLargestTowns', { query: { bounds } }],
  ['getTown', { params: { id: MADRID_ID } }],
];

const createAccountWrites = () => [
  ['register', { body: login }],
  ['signIn', { body: login }],
  ['requestReset', { body: { email: login.email } }],
  ['confirmReset', { body: { ...login, code: '000000' }, isRefused: true }],
  ['setLanguage', { body: { language: 'es' } }],
  ['changeEmail', { body: { email: 'new@example.org' } }],
  ['resendEmailCode', {}],
  ['confirmEmail', { body: { code: '000000' }, isRefused: true }],
  ['cancelEmailChange', {}],
  ['changePassword', { body: { password: login.password }, usesNewAccount: true }],
  ['signOut', { usesNewAccount: true }],
  ['signOutEverywhere', { usesNewAccount: true }],
  ['deleteAccount', { body: {}, usesNewAccount: true }],
  [
    'startSocialSignIn',
    {
      params: facebook,
      query: { challenge: 'a'.repeat(64), return_url: 'tarima://in', platform: 'ios' },
    },
  ],
  ['returnFromProvider', { params: facebook, query: { state: 'a', code: 'b' }, isRefused: true }],
  ['finishSocialSignIn', { body: handover, isRefused: true }],
  ['linkProvider', { body: handover, isRefused: true }],
  ['unlinkProvider', { params: facebook, isRefused: true }],
  ['signUpWithoutEmail', { body: { ticket: 'a' }, isRefused: true }],
  ['requestLinkCode', { body: { ticket: 'a' }, isRefused: true }],
  ['confirmLink', { body: { ticket: 'a', code: '000000' }, isRefused: true }],
  ['deauthorizeProvider', { params: facebook, body: { signed_request: 'a.b' }, isRefused: true }],
  ['deleteProviderData', { params: facebook, body: { signed_request: 'a.b' }, isRefused: true }],
  ['getProviderDeletion', { params: { ...facebook, code: 'ab' }, isRefused: true }],
];

const createContentWrites = (ids) => [
  [
    'createProfile',
    { body: { ...profile, type: 'venue', details: fullDetails('venue') }, usesNewAccount: true },
  ],
  [
    'updateProfile',
    { params: { id: ids.profile }, body: { ...profile, photo_ids: [ids.unusedImage] } },
  ],
  [
    'updateProfile',
    { params: { id: ids.profile }, body: { details: fullDetails('rehearsal_space') } },
  ],
  ['copyMedia', { params: { id: ids.unusedAudio } }],
  [
    'createPost',
    { body: { kind: 'playlist', body: 'Songs', links: [{ url: 'example.org', title: 'A' }] } },
  ],
  ['createPost', { body: { kind: 'lesson', lesson, media_ids: [] } }],
  ['createPost', { body: { kind: 'offer', offer } }],
  ['setListingState', { params: { id: ids.listing }, body: { state: 'reserved' } }],
  ...['cancelConcert', 'reinstateConcert', 'unlinkVenue'].map((name) => [
    name,
    { params: { id: ids.concert } },
  ]),
  ['updatePost', { params: { id: ids.concert }, body: { concert } }],
  [
    'updatePost',
    { params: { id: ids.listing }, body: { body: 'As new', listing: { ...listing, ...city } } },
  ],
  ['updatePost', { params: { id: ids.repost }, body: { body: 'Listen' } }],
  ['deletePost', { params: { id: ids.offer } }],
  ['deleteProfile', { params: { id: ids.profile } }],
];

const createSocialWrites = (ids) => [
  ['createComment', { params: { id: ids.post }, body: { body: 'Nice' } }],
  ['createRepost', { params: { id: ids.post }, body: { body: 'Listen' } }],
  ['rateProfile', { params: { id: ids.peer }, body: { stars: 4, text: 'Good' } }],
  ['openConversation', { body: { profile_id: ids.peer, post_id: ids.post } }],
  ['createReport', { body: { target_type: 'message', target_id: ids.message, reason: 'spam' } }],
  ['createTicket', { body: { subject: 'Help', message: 'Please' } }],
  ['readNotification', { params: { id: ids.notification } }],
  ['readNotifications', { body: { until: NOW } }],
  ['setNotificationToggles', { body: { like: false } }],
  ['deleteComment', { params: { id: ids.comment } }],
  ...['likePost', 'unlikePost', 'undoRepost'].map((name) => [name, { params: { id: ids.post } }]),
  ...['followProfile', 'unfollowProfile', 'removeRating', 'savePlace', 'unsavePlace'].map(
    (name) => [name, { params: { id: ids.peer } }],
  ),
  ...['dropNextAbout', 'blockConversation', 'unblockConversation'].map((name) => [
    name,
    { params: { id: ids.conversation } },
  ]),
  ['blockProfile', { params: { id: ids.bystander } }],
  ['unblockUser', { params: { id: ids.bystanderUser } }],
];

const createAdminWrites = (ids) => [
  ['replyToTicket', { params: { id: ids.ticket }, body: { admin_reply: 'Done' } }],
  ['closeTicket', { params: { id: ids.ticket } }],
  ['approvePost', { params: { id: ids.pending }, body: { revision: 1 } }],
  ['rejectPost', { params: { id: ids.secondPending }, body: verdict }],
  ['approvePosts', { body: { posts: [{ id: ids.pending, revision: 1 }] } }],
  [
    'resolveReportCase',
    { params: { id: ids.reportCase }, body: { outcome: 'remove', reason: 'spam' } },
  ],
  ['removePost', { params: { id: ids.offer }, body: verdict }],
  ['suspendUser', { params: { id: ids.bystanderUser }, body: verdict }],
  ['restoreUser', { params: { id: ids.bystanderUser }, body: verdict }],
];

/** Each group runs on fixtures of its own, because its requests change and delete them. */
export const EXAMPLE_GROUPS = {
  reads: createReads,
  'account writes': createAccountWrites,
  'content writes': createContentWrites,
  'social writes': createSocialWrites,
  'admin writes': createAdminWrites,
};
