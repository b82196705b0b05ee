import { writeFile } from 'node:fs/promises';
import { MEDIA_LIMITS } from '@tarima/contract';
import { expect, test } from '../browser';
import {
  addPhoto,
  createJpegFile,
  fillListing,
  listOwnPosts,
  pickAudio,
  pickFromLibrary,
  pressSubmit,
  submitPost,
} from '../browser/composer';
import { button, radio, textbox } from '../browser/locators';
import { createReviewer } from '../browser/posts';
import { chooseTown, leaveSheetBy } from '../browser/profile-form';
import { fixturePath } from '../support/media';
import { inDays, pendingPost } from '../support/posts';

const BAND = { city: 'Madrid' };

async function fillConcert(page, date) {
  await addPhoto(page, 'Add the poster');
  await textbox(page, 'Date').fill(date);
  await textbox(page, 'Time').fill('21:00');
  await textbox(page, 'Venue name').fill('El Sótano');
  await textbox(page, 'Address').fill('Calle Luna 6');
}

test('acceptance check 3: a photo post is in review on its own profile, and absent for a second user', async ({
  people,
  open,
  allow,
}) => {
  allow.refusal(404, '/posts/');
  const author = await people.member();
  const page = await open('/', { as: author });
  await button(page, 'New post').click();
  await button(page, 'Photo').click();
  await addPhoto(page);
  await submitPost(page);
  await expect(page.getByRole('article')).toContainText('In review');

  await page.goto(`/app/profile/${author.profile.id}`);
  await expect(page.getByText('In review').filter({ visible: true })).toBeVisible();

  const visitor = await people.member();
  const params = { id: author.profile.id };
  expect((await visitor.listProfilePosts({ params, query: {} })).items).toEqual([]);
  const [post] = await listOwnPosts(author);
  const visitorPage = await open(`/post/${post.id}`, { as: visitor });
  await expect(visitorPage.getByText('Nothing here')).toBeVisible();
});

test('acceptance check 5: a concert with a past date is refused, and nothing is saved', async ({
  people,
  open,
  server,
}) => {
  const page = await open('/compose?kind=concert', { as: await people.member(BAND), width: 320 });
  await fillConcert(page, inDays(-2));
  await textbox(page, 'Description (optional)').fill('Doors at eight');
  await pressSubmit(page);

  await expect(page.getByText('Date must be in the future')).toBeInViewport();
  expect(await server.sql('SELECT id FROM posts UNION SELECT id FROM media')).toEqual([]);
});

test('acceptance check 6: a rent without a rent period is blocked with a field error', async ({
  people,
  open,
}) => {
  const seller = await people.member(BAND);
  const page = await open('/compose?kind=marketplace', { as: seller });
  await fillListing(page, { title: 'Bass amp', price: '40' });
  await radio(page, 'For rent').click();
  await pressSubmit(page);

  await expect(page.getByRole('alert')).toHaveText('This is required');
  expect(await listOwnPosts(seller)).toEqual([]);

  await radio(page, 'Per week').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await submitPost(page);
  expect(await listOwnPosts(seller)).toMatchObject([{ listing: { rent_period: 'week' } }]);
});

test('photos are resized, and published in the chosen order', async ({ people, open }) => {
  const author = await people.member();
  const page = await open('/compose?kind=photo', { as: author });
  const files = await Promise.all([100, 200, 2500].map((width) => createJpegFile({ width })));
  await pickFromLibrary(page, 'Add photos', files);
  await button(page, 'Photo 3').click();
  await leaveSheetBy(page, 'Move to the start');
  await submitPost(page);

  const [post] = await listOwnPosts(author);
  expect(post.media.map(({ width }) => width)).toEqual([2048, 100, 200]);
});

test('changing the kind keeps the text, and scrolls to the errors of the new form', async ({
  people,
  open,
}) => {
  const page = await open('/compose?kind=text', { as: await people.member(BAND) });
  await textbox(page, 'Your post').fill('Selling my amp');
  await button(page, 'Text').click();
  await radio(page, 'Listing').click();
  const description = textbox(page, 'Description (optional)');
  await expect(description).toHaveValue('Selling my amp');

  await description.scrollIntoViewIfNeeded();
  await pressSubmit(page);
  await expect(button(page, 'Add photos')).toBeInViewport();
});

test('HTML named .jpg is refused on the device', async ({ people, open }) => {
  const page = await open('/compose?kind=photo', { as: await people.member() });
  const buffer = Buffer.from('<html></html>');
  await pickFromLibrary(page, 'Add photos', { name: 'a.jpg', mimeType: 'image/jpeg', buffer });

  await expect(page.getByText('That file cannot be read as a picture')).toBeVisible();
  await expect(button(page, 'Photo 1')).toBeHidden();
});

test('a video of 3 min 5 s is refused on the device', async ({ people, open }) => {
  const page = await open('/compose?kind=video', { as: await people.member() });
  await pickFromLibrary(page, 'Add a video', fixturePath('too-long.mp4'));

  await expect(page.getByText('A video can last up to 3 minutes')).toBeVisible();
  await expect(button(page, 'Options: too-long.mp4')).toBeHidden();
});

for (const [size, message] of [
  [0, 'The file is empty'],
  [MEDIA_LIMITS.audio.bytes + 1, 'An audio file can be up to 20 MB'],
]) {
  test(`audio of ${size} bytes is refused on the device`, async ({ people, open }, testInfo) => {
    const filePath = testInfo.outputPath('take.mp3');
    await writeFile(filePath, Buffer.alloc(size));
    const page = await open('/compose?kind=audio', { as: await people.member() });
    await pickAudio(page, filePath);

    await expect(page.getByText(message)).toBeVisible();
    await expect(button(page, 'Options: take.mp3')).toBeHidden();
  });
}

test("choosing a venue's profile fills in its name and address, and links it", async ({
  people,
  open,
}) => {
  const address = 'Calle Feria 9';
  const venue = await people.member({ type: 'venue', display_name: 'Sala Acústica', address });
  const band = await people.member();
  const page = await open('/compose?kind=concert', { as: band });
  await fillConcert(page, inDays(30));
  await button(page, 'Venue on Tarima (optional)').click();
  await page.getByRole('searchbox').fill('acustica');
  await leaveSheetBy(page, 'Sala Acústica');
  await expect(textbox(page, 'Address')).toHaveValue(address);
  await submitPost(page);

  const concert = { venue_profile_id: venue.profile.id, venue_name: 'Sala Acústica', address };
  expect(await listOwnPosts(band)).toMatchObject([{ concert }]);
});

test("a concert entered in Madrid keeps the time of its venue's town", async ({ people, open }) => {
  const band = await people.member(BAND);
  const date = `${new Date().getFullYear() + 1}-04-03`;
  const page = await open('/compose?kind=concert', { as: band });
  await fillConcert(page, date);
  await chooseTown(page, 'Santa Cruz de Tenerife');
  await submitPost(page);

  const concert = { starts_at: `${date}T20:00:00.000Z`, local_starts_at: `${date}T21:00` };
  expect(await listOwnPosts(band)).toMatchObject([{ concert }]);
});

test('a listing takes the defaults of its posting profile', async ({ people, open }) => {
  const owner = await people.member({ city: 'Bilbao' }, { type: 'shop', display_name: 'La Púa' });
  const page = await open('/marketplace', { as: owner });
  await button(page, 'List an item').last().click();
  await button(page, 'Posting as: Los Ensayos').click();
  await page.getByRole('radio', { name: 'La Púa' }).click();
  await fillListing(page, { title: 'Tuner pedal', price: '40' });
  await submitPost(page);

  expect(await listOwnPosts(owner)).toMatchObject([
    { profile_id: owner.profiles[1].id, listing: { seller_kind: 'shop', city: 'Madrid' } },
  ]);
});

test('editing an approved post returns it to review with its photo', async ({ people, open }) => {
  const seller = await people.member();
  const { id, media } = await (await createReviewer(people)).publish(seller, 'marketplace');
  const page = await open(`/compose?edit=${id}`, { as: seller });
  await expect(page.getByText('An edited post goes back to review')).toBeVisible();
  await textbox(page, 'Price').fill('600');
  await submitPost(page);

  expect(await listOwnPosts(seller)).toMatchObject([
    { id, status: 'pending', listing: { price: '600.00' }, media: [{ id: media[0].id }] },
  ]);
});

test('a rejected post shows its reason, and is corrected and sent again', async ({
  people,
  open,
}) => {
  const author = await people.member();
  const post = await pendingPost(author, 'text');
  await (await createReviewer(people)).reject(post, 'Say which city');
  const page = await open('/', { as: author });
  await button(page, 'Edit and send again').click();
  await textbox(page, 'Your post').fill('Looking for a drummer in Vigo');
  await expect(page.getByRole('alert')).toContainText('Not approved: Say which city');
  await submitPost(page);

  await expect(page.getByRole('article')).toContainText(/In review.*drummer in Vigo/s);
});

test('a copy of a concert needs only its new date', async ({ people, open }) => {
  const band = await people.member();
  const original = await (await createReviewer(people)).publish(band, 'concert');
  const date = inDays(60);
  const page = await open(`/compose?copy=${original.id}`, { as: band });
  await textbox(page, 'Date').fill(date);
  await submitPost(page);

  const { venue_name } = original.concert;
  expect(await listOwnPosts(band)).toMatchObject([
    { status: 'pending', concert: { venue_name, local_starts_at: `${date}T21:00` } },
    { status: 'approved', concert: original.concert },
  ]);
});
