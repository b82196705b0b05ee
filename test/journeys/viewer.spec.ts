import { expect, test } from '../browser';
import { button } from '../browser/locators';
import { upload } from '../support/media';
import { pendingPost } from '../support/posts';

/** Opens the second of a post's two photos from Feed. */
async function openViewer({ people, open }) {
  const author = await people.member();
  const media_ids = [(await upload(author)).id, (await upload(author)).id];
  await pendingPost(author, 'photo', { media_ids });
  const page = await open('/', { as: author });
  await button(page, 'Photo 2 of 2').click();
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  await expect(viewer.getByText('2 / 2')).toBeVisible();
  return { page, viewer };
}

async function dragThrough(page, [start, ...points]) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of points) await page.mouse.move(x, y, { steps: 8 });
  await page.mouse.up();
}

test('a click on a picture in the viewer does not open the post', async ({ people, open }) => {
  const { page, viewer } = await openViewer({ people, open });

  await viewer.click();
  await button(viewer, 'Close').click();

  await expect(page.getByRole('heading', { name: 'Tarima' })).toBeVisible();
});

test('a sideways swipe changes the picture, even if it curves down', async ({ people, open }) => {
  const { page, viewer } = await openViewer({ people, open });

  await dragThrough(page, [
    { x: 40, y: 150 },
    { x: 200, y: 150 },
    { x: 340, y: 700 },
  ]);

  await expect(viewer.getByText('1 / 2')).toBeVisible();
});

test('a downward drag closes the viewer', async ({ people, open }) => {
  const { page, viewer } = await openViewer({ people, open });

  await dragThrough(page, [
    { x: 200, y: 200 },
    { x: 200, y: 700 },
  ]);

  await expect(viewer).toBeHidden();
});
