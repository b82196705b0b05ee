import { EventEmitter, once } from 'node:events';
import { TEST_LOGINS } from '../../dev/sample/logins';
import { expect, test } from '../browser';
import { emulateFontScale } from '../browser/font-scale';
import { button } from '../browser/locators';

const LONG_NAME = 'Agrupación Musical Nuestra Señora de los Remedios del Puerto';
const EMPTY_PAGE = { items: [], next_cursor: null };
const SERVER_ERROR = { error: { code: 'internal', message: 'Internal error' } };

async function findRehearsalSpaceId(member) {
  const { items } = await member.listConversations({ query: {} });
  return items.find(({ peer_profile }) => peer_profile?.type === 'rehearsal_space').peer_profile.id;
}

async function findOwnListingId(member) {
  const { items } = await member.listProfilePosts({ params: member.profile, query: {} });
  return items.find(({ listing }) => listing).id;
}

/** Opening an unread conversation would change the badges in other tests' pictures. */
async function findReadConversationId(member) {
  const { items } = await member.listConversations({ query: {} });
  return items.find(({ unread_count }) => unread_count === 0).id;
}

/** `apiPath` is the screen's main request. `findId` gives the value of `:id` in both paths. */
const SCREENS = [
  { name: 'feed', appPath: '/', apiPath: '/feed' },
  { name: 'discover', appPath: '/discover?type=rehearsal_space', apiPath: '/discover' },
  {
    name: 'profile',
    appPath: '/profile/:id',
    apiPath: '/profiles/:id',
    findId: findRehearsalSpaceId,
  },
  { name: 'post', appPath: '/post/:id', apiPath: '/posts/:id', findId: findOwnListingId },
  { name: 'marketplace', appPath: '/marketplace', apiPath: '/marketplace' },
  { name: 'lessons', appPath: '/lessons', apiPath: '/lessons' },
  { name: 'concerts', appPath: '/concerts', apiPath: '/concerts' },
  { name: 'chats', appPath: '/chats', apiPath: '/conversations' },
  {
    name: 'thread',
    appPath: '/chat/:id',
    apiPath: '/conversations/:id/messages',
    findId: findReadConversationId,
  },
  { name: 'notifications', appPath: '/notifications', apiPath: '/notifications' },
  {
    name: 'composer',
    appPath: '/compose?copy=:id',
    apiPath: '/posts/:id',
    findId: findOwnListingId,
  },
  { name: 'queue', appPath: '/admin/queue', apiPath: '/admin/queue', login: TEST_LOGINS.admin },
];

/** Renames every profile in the response, so that the shared sample world stays as it is. */
async function fulfillWithLongNames(route) {
  if (route.request().resourceType() !== 'xhr') return route.continue();
  const response = await route.fetch();
  const json = JSON.parse(await response.text(), (key, value) =>
    key === 'display_name' ? LONG_NAME : value,
  );
  return route.fulfill({ status: response.status(), json });
}

/** Leaves requests for `apiPath` pending until `fail()`, then answers 500 until `recover()`. */
async function interceptRequests(page, apiPath) {
  const events = new EventEmitter();
  const failure = once(events, 'fail');
  let isRecovered = false;
  await page.route(
    ({ pathname }) => pathname === apiPath,
    async (route) => {
      events.emit('request');
      await failure;
      return isRecovered ? route.fallback() : route.fulfill({ status: 500, json: SERVER_ERROR });
    },
  );
  return {
    started: once(events, 'request'),
    fail: () => events.emit('fail'),
    recover() {
      isRecovered = true;
    },
  };
}

for (const { name, appPath, apiPath, findId, login = TEST_LOGINS.member } of SCREENS) {
  test(`states of ${name}`, async ({ people, newDevice, picture, allow, t }) => {
    const member = await people.signIn(login);
    const id = await findId?.(member);
    const page = await (await newDevice({ as: member })).newPage();
    await page.route(({ pathname }) => !pathname.startsWith('/app/'), fulfillWithLongNames);
    // Feed is mounted under every screen, and a post in its cache would not need loading.
    await page.route(
      ({ pathname }) => pathname === '/feed' && name !== 'feed',
      (route) => route.fulfill({ json: EMPTY_PAGE }),
    );
    const requests = await interceptRequests(page, apiPath.replace(':id', id));
    allow.refusal(500, apiPath.replace(':id', id));
    const findVisible = (locator) => locator.filter({ visible: true }).first();

    await page.goto(`/app${appPath.replace(':id', id)}`);
    await requests.started;
    await expect(
      findVisible(page.getByRole('progressbar', { name: t('common.loading') })),
    ).toBeVisible();
    await picture(page, `states-loading-${name}`, { isLoading: true });

    requests.fail();
    await expect(button(page, t('common.retry'))).toBeVisible();
    await picture(page, `states-failed-${name}`, { skipAxe: true });

    requests.recover();
    await button(page, t('common.retry')).click();
    await expect(
      findVisible(page.getByRole('article').or(page.getByText(LONG_NAME))),
    ).toBeVisible();
    await picture(page, `states-long-name-${name}`);
    await expect(page.getByText(t('states.failed'))).toBeHidden();

    await emulateFontScale(page, 2);
    await picture(page, `states-large-text-${name}`, { skipAxe: true });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
