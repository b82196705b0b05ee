import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { UserRow } from '../../../server/src/accounts/user.entity';
import { upload } from '../../support/media';
import { pendingPost, reviewer } from '../../support/posts';
import { testServer } from '../../support/server';

const server = await testServer();
const { admin, publish } = await reviewer(server);
const band = await server.member({ display_name: 'Los Ecos' });

const postPage = ({ id }, lang) =>
  server.guest.raw('getPostPage', { params: { id }, query: { lang } });
const profilePage = ({ id }) => server.guest.raw('getProfilePage', { params: { id } });
const preview = (html) =>
  Object.fromEntries(
    [...html.matchAll(/property="og:(\w+)" content="([^"]*)"/g)].map(([, ...tag]) => tag),
  );
const remove = ({ id }) => admin.removePost({ params: { id }, body: { reason: 'Spam' } });

test.each([
  ['photo', '<img class="picture"'],
  ['video', '<video'],
  ['audio', '<audio'],
  ['text', 'Looking for a drummer'],
  ['link', 'Our song • example.org'],
  ['playlist', 'href="https://example.org/b-side"'],
  ['offer', 'Two hours for one'],
  ['concert', 'Calle Mayor 1'],
  ['lesson', 'Lessons: Guitar'],
  ['marketplace', '€650'],
])('an approved %s post has a page that leads into the app', async (kind, expected) => {
  const post = await publish(band, kind);
  const [, main] = (await postPage(post)).body.split('<main>');
  expect(main).toContain(expected);
  expect(main).toContain(`href="${server.url}/app/post/${post.id}"`);
  expect(main).toContain(`href="tarima://post/${post.id}"`);
});

test("a listing's preview says what, how much and whether it is gone, with a lasting picture", async () => {
  const listing = { deal: 'rent', rent_period: 'week', price: '12.50', state: 'reserved' };
  const post = await publish(band, 'marketplace', { listing });
  const tags = preview((await postPage(post, 'es')).body);
  expect(tags).toMatchObject({
    url: `${server.url}/post/${post.id}`,
    title: 'Fender Stratocaster • Los Ecos',
    description: 'Reservado • 12,50 € a la semana • En alquiler • Usado • Madrid',
    image: `${server.url}/media/${post.media[0].id}?size=medium`,
  });
  expect((await fetch(tags.image)).status).toBe(200);
});

test("a concert is shown by the venue's clock", async () => {
  const year = new Date().getFullYear() + 1;
  const concert = { city: 'Santa Cruz de Tenerife', starts_at: `${year}-07-03T00:30` };
  const { body } = await postPage(await publish(band, 'concert', { concert }));
  expect(body).toContain(`July 3, ${year} • 00:30`);
});

test('a post that is pending, removed, missing or by a suspended member shows nothing', async () => {
  const suspended = await server.member();
  const secret = { body: 'Not for the open web' };
  const [pending, removed, silenced] = [
    await pendingPost(band, 'photo', secret),
    await publish(band, 'photo', secret),
    await publish(suspended, 'photo', secret),
  ];
  const repost = await (
    await server.member()
  ).createRepost({ params: { id: removed.id }, body: {} });
  expect((await postPage(repost)).body).toContain(secret.body);
  await remove(removed);
  await server.db.update(UserRow, suspended.user.id, { status: 'suspended' });

  for (const post of [
    pending,
    removed,
    silenced,
    repost,
    { id: randomUUID() },
    { id: 'cut-sho' },
  ]) {
    const { status, body } = await postPage(post);
    expect(status).toBe(post === repost ? 200 : 404);
    expect(body).toContain('Content unavailable');
    expect(body).not.toMatch(/open web|\/media\//);
  }
  for (const { media } of [removed, silenced]) expect((await fetch(media[0].url)).status).toBe(404);
  expect((await profilePage(suspended.profile)).status).toBe(404);
});

test('a place is open to search engines, while any other profile shows only who it is', async () => {
  const owner = await server.account();
  const [avatar, cover] = [await upload(owner), await upload(owner)];
  const who = { display_name: 'Ane Goikoa', city: 'Bilbao', avatar_id: avatar.id };
  const rest = { bio: 'Strings since 1998', address: 'Calle Iturribide 9', cover_id: cover.id };
  const pageOf = async (type) =>
    (await profilePage(await owner.createProfile({ body: { type, ...who, ...rest } }))).body;
  const [place, person] = [await pageOf('luthier'), await pageOf('teacher')];

  for (const fact of Object.values({ ...who, ...rest })) expect(place).toContain(fact);
  expect(place).not.toContain('noindex');
  for (const fact of [...Object.values(who), 'Private teacher', 'noindex'])
    expect(person).toContain(fact);
  for (const fact of Object.values(rest)) expect(person).not.toContain(fact);
  expect((await postPage(await publish(band))).body).toContain('noindex');
});

test('what members type stays text', async () => {
  const typed = '"><b>Rock & <%= 7*7 %>';
  const venue = await server.member({
    type: 'venue',
    display_name: typed,
    bio: typed,
    city: typed,
    address: typed,
  });
  const posts = [
    await publish(venue, 'concert', {
      body: typed,
      concert: { venue_name: typed, address: typed },
    }),
    await publish(venue, 'link', { links: [{ url: 'example.org', title: typed }] }),
  ];
  for (const { body } of [
    await profilePage(venue.profile),
    await postPage(posts[0]),
    await postPage(posts[1]),
  ]) {
    expect(body).toContain('&quot;&gt;&lt;b&gt;Rock &amp; &lt;%= 7*7 %&gt;');
    expect(body).not.toContain('<b>');
  }
});
