import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { routes } from '@tarima/contract';
import { UserRow } from '../../../server/src/accounts/user.entity';
import { BlockRow } from '../../../server/src/blocks/block.entity';
import { download } from '../../support/media';
import { pendingPost, reviewer } from '../../support/posts';
import { at, idsOf } from '../../support/requests';
import { testServer } from '../../support/server';

const server = await testServer();
const { admin, approve, publish } = await reviewer(server);

const routeNames = (matches) => Object.keys(routes).filter((name) => matches(routes[name]));
const READS = routeNames(({ method }) => method === 'GET');
const ABOUT_A_POST = routeNames(({ path }) => path.startsWith('/posts/:id'));

/** A followed author with a post for each list, all saying a secret word. The reader owns the venue. */
async function stage() {
  const secret = randomUUID();
  const [author, reader, fan] = await Promise.all([
    server.member({ city: 'Madrid' }),
    server.member({ type: 'venue' }),
    server.member(),
  ]);
  for (const { profile } of [author, fan]) await reader.followProfile(at(profile));
  const posts = await Promise.all([
    pendingPost(author, 'concert', {
      body: secret,
      concert: { venue_profile_id: reader.profile.id },
    }),
    pendingPost(author, 'marketplace', { body: secret }),
    pendingPost(author, 'lesson', { body: secret }),
  ]);
  return { secret, author, reader, fan, posts, reactions: [] };
}

/** The same, approved, with a third member's comment on the concert and repost of it. */
async function publishedStage() {
  const scene = await stage();
  const [concert] = await Promise.all(scene.posts.map(approve));
  scene.reactions.push(
    await scene.fan.createComment(at(concert, { body: scene.secret })),
    await scene.fan.createRepost(at(concert, {})),
  );
  return scene;
}

/** Tries each read with each sort of id in the scene, and names those that give something away. */
async function routesThatShow({ secret, author, reader, fan, posts, reactions }, reads = READS) {
  const files = posts.flatMap(({ media }) => media);
  const records = [posts[0], files[0], ...reactions, author.profile, fan.profile, reader.profile];
  const telling = [secret, ...files.map(({ id }) => `/media/${id}`)];
  const showing = new Set();
  for (const name of reads) {
    const inputs = routes[name].params ? records.map((record) => at(record)) : [{}];
    const answers = await Promise.all(inputs.map((input) => reader.raw(name, input)));
    for (const { headers, body } of answers) {
      const isFile = name === 'getMediaFile' && headers.get('Content-Type') === 'image/jpeg';
      if (isFile || telling.some((text) => JSON.stringify(body).includes(text))) showing.add(name);
    }
  }
  return [...showing];
}

const everyPost = (act) => (scene) => Promise.all(scene.posts.map((post) => act(post, scene)));
const edit = (post, { author, secret }) => author.updatePost(at(post, { body: `${secret}!` }));
const block = (one, other) =>
  server.db.insert(BlockRow, { blocker_id: one.user.id, blocked_id: other.user.id });
const setStatus = ({ user }, status) => server.db.update(UserRow, user.id, { status });

const WAYS_TO_HIDE = {
  'edited, and pending again': everyPost(edit),
  rejected: everyPost(async (post, scene) => {
    const { revision } = await edit(post, scene);
    await admin.rejectPost(at(post, { revision, reason: 'spam' }));
  }),
  removed: everyPost((post) => admin.removePost(at(post, { reason: 'spam' }))),
  deleted: everyPost((post, { author }) => author.deletePost(at(post))),
  'by a suspended member': ({ author }) => setStatus(author, 'suspended'),
  'by someone who blocks the reader': ({ author, reader }) => block(author, reader),
  'by someone whom the reader blocks': ({ author, reader }) => block(reader, author),
};

test('an approved post, its comments and its files show wherever they should', async () => {
  expect(await routesThatShow(await publishedStage())).toEqual(
    expect.arrayContaining([
      'getPost',
      'listComments',
      'getMediaFile',
      'listFeed',
      'listNearbyPosts',
      'listProfilePosts',
      'listMarketplace',
      'listLessons',
      'listConcerts',
      'listProfileConcerts',
      'getConcertCalendar',
    ]),
  );
});

test('a post that was never approved reaches nobody but its author', async () => {
  const scene = await stage();
  expect(await routesThatShow(scene)).toEqual([]);

  const { author, posts } = scene;
  const own = await author.listProfilePosts(at(author.profile));
  expect(own.items.map(({ status }) => status)).toEqual(posts.map(() => 'pending'));
  expect(await download(posts[0].media[0].url)).not.toHaveLength(0);
  expect(await idsOf(author.listMarketplace())).not.toContain(posts[1].id);
});

describe.each(Object.entries(WAYS_TO_HIDE))('a post that is %s', (way, hide) => {
  test('shows by no route, and answers as one that never existed', async () => {
    const scene = await publishedStage();
    await hide(scene);
    // A block is between two members: what is open to the world stays so.
    const reads = READS.filter(
      (name) => !way.includes('blocks') || routes[name].access !== 'public',
    );
    expect(await routesThatShow(scene, reads)).toEqual([]);

    for (const name of ABOUT_A_POST) {
      const body =
        routes[name].body && (name === 'setListingState' ? { state: 'sold' } : { body: 'Hi' });
      const hidden = await scene.reader.raw(name, at(scene.posts[1], body));
      const missing = await scene.reader.raw(name, at({ id: randomUUID() }, body));
      expect([name, hidden.status, hidden.body]).toEqual([name, missing.status, missing.body]);
    }
  });
});

test('comments by blocked and suspended members are left out, and return with them', async () => {
  const [author, reader, rude] = await Promise.all([1, 2, 3].map(() => server.member()));
  const post = await publish(author);
  const { id } = await rude.createComment(at(post, { body: 'Boo' }));
  const seenBy = (member) => idsOf(member.listComments(at(post)));

  await block(reader, rude);
  expect([await seenBy(reader), await seenBy(author)]).toEqual([[], [id]]);
  await setStatus(rude, 'suspended');
  expect(await seenBy(author)).toEqual([]);
  await setStatus(rude, 'active');
  expect(await seenBy(author)).toEqual([id]);
});

test('a word that only a pending listing holds is never offered as a correction', async () => {
  const [seller, buyer] = await Promise.all([server.member(), server.member()]);
  const post = await pendingPost(seller, 'marketplace', { listing: { title: 'Rickenbacker' } });
  const search = () => buyer.listMarketplace({ query: { q: 'rickenbaker' } });
  expect(await search()).toMatchObject({ items: [], corrected: null });
  await approve(post);
  expect(await search()).toMatchObject({ items: [{ id: post.id }], corrected: 'rickenbacker' });
});
