import { expect, test } from '../browser';
import { button, radio, textbox } from '../browser/locators';
import { inDays, pendingPost } from '../support/posts';

let admin;
let author;

test.beforeEach(async ({ people }) => {
  [admin, author] = await Promise.all([
    people.admin(),
    people.member({ display_name: 'Las Mareas' }),
  ]);
});

/** Creates one pending text post for each of `bodies`, in order. */
async function createTextPosts(...bodies) {
  const posts = [];
  for (const body of bodies) posts.push(await pendingPost(author, 'text', { body }));
  return posts;
}

const getCurrentPost = (page) => page.getByRole('article', { name: 'Post under review' });
const editBody = ({ id }, body) => author.updatePost({ params: { id }, body: { body } });

function expectStoredPost({ id }, expected) {
  return expect.poll(() => admin.getPostAsAdmin({ params: { id } })).toMatchObject(expected);
}

test('approving publishes the oldest post and shows the next', async ({ open }) => {
  const [first] = await createTextPosts('First post', 'Second post');
  const page = await open('/admin/queue', { as: admin });
  await expect(getCurrentPost(page)).toContainText(/Las Mareas.*First post/);

  await button(page, 'Approve').click();

  await expect(getCurrentPost(page)).toContainText('Second post');
  await expect(radio(page, 'All • 1')).toBeVisible();
  await expectStoredPost(first, { status: 'approved' });
});

test('a double tap on Approve decides one post', async ({ open }) => {
  await createTextPosts('First post', 'Second post', 'Third post');
  const page = await open('/admin/queue', { as: admin });
  await expect(getCurrentPost(page)).toContainText('First post');

  // Both clicks come from the page, so that a slow machine cannot stretch the interval.
  await button(page, 'Approve').evaluate(async (element) => {
    element.click();
    await new Promise((resolve) => setTimeout(resolve, 50));
    element.click();
  });

  await expect(radio(page, 'All • 2')).toBeVisible();
  await expect(getCurrentPost(page)).toContainText('Second post');
});

test('one tap on a preset reason rejects the post', async ({ open }) => {
  const [post] = await createTextPosts('Room to let');
  const page = await open('/admin/queue', { as: admin });

  await button(page, 'Not about music').click();

  await expect(page.getByText('The queue is clear')).toBeVisible();
  await expectStoredPost(post, { status: 'rejected', reject_reason: 'off_topic' });
});

test('the author reads a rejection that the admin typed', async ({ open }) => {
  const [post] = await createTextPosts('Selling an amp');
  const page = await open('/admin/queue', { as: admin });
  await button(page, 'Reject').click();
  const sheet = page.getByRole('dialog', { name: 'Reject this post' });

  // Key by key: the text holds the shortcut keys "a", "r" and "1".
  await textbox(sheet, 'Or in your own words').pressSequentially('add 1 price');
  await button(sheet, 'Reject').click();

  await expectStoredPost(post, { status: 'rejected' });
  const authorPage = await open(`/post/${post.id}`, { as: author });
  await expect(authorPage.getByRole('alert')).toContainText('add 1 price');
});

test('keys move through the queue, approve and reject', async ({ open }) => {
  const [first, second, third] = await createTextPosts('First post', 'Second post', 'Third post');
  const page = await open('/admin/queue', { as: admin, width: 1280 });

  for (const [visibleBody, key] of [
    ['First post', 'j'],
    ['Second post', 'a'],
    ['Third post', 'k'],
    ['First post', '2'],
  ]) {
    await expect(getCurrentPost(page)).toContainText(visibleBody);
    await page.keyboard.press(key);
  }

  await expectStoredPost(first, { status: 'rejected', reject_reason: 'spam' });
  await expectStoredPost(second, { status: 'approved' });
  await expectStoredPost(third, { status: 'pending' });
});

test('a held key decides one post', async ({ open }) => {
  await createTextPosts('First post', 'Second post', 'Third post');
  const page = await open('/admin/queue', { as: admin });
  await expect(getCurrentPost(page)).toContainText('First post');

  await page.keyboard.down('a');
  await page.keyboard.down('a');

  await expect(radio(page, 'All • 2')).toBeVisible();
  await expect(getCurrentPost(page)).toContainText('Second post');
});

test('a batch approves only the posts that were shown in full', async ({ open }) => {
  const [longPost] = await createTextPosts('A long line\n'.repeat(80));
  const audioPost = await pendingPost(author, 'audio', { body: 'Our demo' });
  const [, , unseenPost] = await createTextPosts('First post', 'Second post', 'Unseen post');
  const page = await open('/admin/queue', { as: admin });
  for (const visibleBody of ['A long line', 'Our demo', 'First post']) {
    await expect(getCurrentPost(page)).toContainText(visibleBody);
    await button(page, 'Next post').click();
  }

  await button(page, 'Approve 2').click();
  await button(page, 'Approve 2 posts').click();

  await expect(page.getByText('2 posts approved')).toBeVisible();
  const { items } = await admin.listQueue();
  expect(items.map(({ id }) => id)).toEqual([longPost.id, audioPost.id, unseenPost.id]);
});

test('a long post joins the batch once it is scrolled to its end', async ({ open }) => {
  await createTextPosts('First post', 'Second post', 'A long line\n'.repeat(30));
  const page = await open('/admin/queue', { as: admin });
  await button(page, 'Next post').click();
  await expect(button(page, 'Approve 2')).toBeVisible();
  await button(page, 'Next post').click();
  await expect(getCurrentPost(page).getByText('A long line')).toBeInViewport();
  await expect(button(page, 'Approve 2')).toBeVisible();

  await getCurrentPost(page).hover();
  await page.mouse.wheel(0, 1000);

  await expect(button(page, 'Approve 3')).toBeVisible();
});

test('a batch leaves out a post that was edited after it was seen', async ({ open }) => {
  const [first] = await createTextPosts('First post', 'Second post');
  const page = await open('/admin/queue', { as: admin });
  await button(page, 'Next post').click();
  await button(page, 'Approve 2').click();
  await editBody(first, 'Buy followers here');

  await button(page, 'Approve 2 posts').click();

  await expect(page.getByText('1 changed after you saw it')).toBeVisible();
  await expect(getCurrentPost(page)).toContainText('Buy followers here');
});

test('a verdict on a stale revision is refused, and the new revision is shown', async ({
  open,
  allow,
}) => {
  allow.refusal(409, '/approve');
  const [post] = await createTextPosts('Looking for a drummer');
  const page = await open('/admin/queue', { as: admin });
  await expect(getCurrentPost(page)).toContainText('Looking for a drummer');
  await editBody(post, 'Buy followers here');

  await button(page, 'Approve').click();

  await expect(page.getByText('The post was edited after you opened it')).toBeVisible();
  await expect(getCurrentPost(page)).toContainText(/Version 2.*Buy followers here/);
  await expectStoredPost(post, { status: 'pending' });
});

test('a post whose verdict fails returns without replacing the post on screen', async ({
  open,
  allow,
}) => {
  allow.offline();
  await createTextPosts('First post', 'Second post');
  const page = await open('/admin/queue', { as: admin });
  await page.route('**/approve', (route) => route.abort());

  await button(page, 'Approve').click();

  await expect(page.getByText('Tarima cannot be reached')).toBeVisible();
  await expect(getCurrentPost(page)).toContainText('Second post');
  await button(page, 'Previous post').click();
  await expect(getCurrentPost(page)).toContainText('First post');
});

test('the filter keeps only concerts that start soon', async ({ open }) => {
  await pendingPost(author, 'concert', { body: 'Next month' });
  await pendingPost(author, 'concert', {
    body: 'This week',
    concert: { starts_at: `${inDays(2)}T12:00` },
  });
  const page = await open('/admin/queue', { as: admin });

  await radio(page, 'Concerts soon • 1').click();

  await expect(getCurrentPost(page)).toContainText('This week');
  await button(page, 'Approve').click();
  await expect(page.getByText('No concert is urgent')).toBeVisible();
});

test('a post sent during the review appears when the queue runs out', async ({ open }) => {
  await createTextPosts('First post');
  const page = await open('/admin/queue', { as: admin });
  await expect(getCurrentPost(page)).toContainText('First post');
  await createTextPosts('Late post');

  await button(page, 'Approve').click();

  await expect(getCurrentPost(page)).toContainText('Late post');
});
