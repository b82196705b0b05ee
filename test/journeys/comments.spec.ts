import { expect, test } from '../browser';
import { button, textbox } from '../browser/locators';
import { createAudience } from '../browser/posts';

const getComments = (page) => page.getByRole('article', { name: /^Comment by/ });

async function openPost({ people, open }, existingComments = []) {
  const { author, reader, publish } = await createAudience(people);
  const { id } = await publish(author, 'text');
  for (const body of existingComments)
    await author.createComment({ params: { id }, body: { body } });
  return open(`/post/${id}`, { as: reader });
}

async function sendComment(page, body) {
  await textbox(page, 'Add a comment').fill(body);
  await button(page, 'Send').click();
}

test('a comment of 500 emoji is counted as 500 and accepted', async ({ people, open }) => {
  const page = await openPost({ people, open });

  await textbox(page, 'Add a comment').fill('🎸'.repeat(500));
  await expect(page.getByText('500/500')).toBeVisible();
  await button(page, 'Send').click();

  await expect(getComments(page)).toContainText('🎸'.repeat(500));
  await expect(textbox(page, 'Add a comment')).toHaveValue('');
});

test('a comment of 501 emoji is counted as 501 and refused', async ({ people, open, server }) => {
  const page = await openPost({ people, open });

  await sendComment(page, '🎸'.repeat(501));

  await expect(page.getByText('501/500')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('500 characters');
  expect(await server.sql('SELECT FROM comments')).toHaveLength(0);
});

test("a new comment raises the count on the feed's card", async ({ people, open }) => {
  const page = await openPost({ people, open });

  await sendComment(page, 'See you there');
  await expect(textbox(page, 'Add a comment')).toHaveValue('');
  await button(page, 'Back').click();

  await expect(button(page.getByRole('article'), 'Comment, 1 comment')).toBeVisible();
});

test('a retry after a lost response stores one comment', async ({
  people,
  open,
  server,
  allow,
}) => {
  allow.offline();
  const page = await openPost({ people, open });
  await expect(page.getByText('No comments yet')).toBeVisible();
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/comments', dropResponse, { times: 1 });

  await sendComment(page, 'See you there');
  await button(page, 'Retry').click();

  await expect(getComments(page)).toHaveCount(1);
  expect(await server.sql('SELECT body FROM comments')).toEqual([{ body: 'See you there' }]);
});

test('the same text can be sent twice on purpose', async ({ people, open }) => {
  const page = await openPost({ people, open });

  await sendComment(page, 'Encore!');
  await expect(textbox(page, 'Add a comment')).toHaveValue('');
  await sendComment(page, 'Encore!');

  await expect(getComments(page)).toHaveCount(2);
});

for (const [description, length] of [
  ['a thread longer than the screen', 18],
  ['a thread whose end is not loaded', 45],
]) {
  test(`a new comment comes into view in ${description}`, async ({ people, open }) => {
    const existingComments = Array.from({ length }, (_, index) => `Comment ${index}`);
    const page = await openPost({ people, open }, existingComments);
    await expect(page.getByText('Comment 0')).toBeVisible();

    await sendComment(page, 'Last word');

    await expect(getComments(page).filter({ hasText: 'Last word' })).toBeInViewport();
  });
}

test('a member can delete only their own comment', async ({ people, open }) => {
  const page = await openPost({ people, open }, ['Thanks for coming']);
  await sendComment(page, 'Wrong thread');
  await expect(getComments(page)).toHaveCount(2);

  await button(page, 'Delete comment').click();
  await button(page.getByRole('dialog'), 'Delete').click();

  await expect(getComments(page)).toHaveText([/Thanks for coming/]);
  await expect(button(page, 'Comment, 1 comment')).toBeVisible();
});

test("someone else's comment can be reported", async ({ people, open }) => {
  const admin = await people.admin();
  const page = await openPost({ people, open }, ['Buy followers here']);

  await button(getComments(page), 'Report').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();

  await expect
    .poll(() => admin.listReportCases({ query: {} }))
    .toMatchObject({ items: [{ content: { type: 'comment', body: 'Buy followers here' } }] });
});

test('leaving with an unsent comment asks first', async ({ people, open }) => {
  const page = await openPost({ people, open });
  await textbox(page, 'Add a comment').fill('Half a thought');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await expect(textbox(page, 'Add a comment')).toHaveValue('Half a thought');
});
