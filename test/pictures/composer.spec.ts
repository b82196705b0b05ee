import { POST_KINDS } from '@tarima/contract';
import { TEST_LOGINS } from '../../dev/sample/logins';
import { expect, test } from '../browser';
import { pickAudio, pickFromLibrary } from '../browser/composer';
import { button, radio, textbox } from '../browser/locators';
import { createReviewer } from '../browser/posts';
import { leaveSheetBy } from '../browser/profile-form';
import { fixturePath } from '../support/media';
import { inDays, pendingPost } from '../support/posts';

const PHOTOS = ['shop', 'luthier', 'studio', 'venue'].map((name) => `assets/tiles/${name}.webp`);

const pickFiles = (page, t, purpose, files) =>
  pickFromLibrary(page, t(`composer.media.add.${purpose}`), files);

test('the empty form of each kind', async ({ open, people, picture, t }) => {
  test.slow();
  const page = await open('/compose', { as: await people.signIn(TEST_LOGINS.member) });
  await expect(page.getByText(t('composer.chooseKind'))).toBeVisible();
  await picture(page, 'composer-kinds');

  let currentLabel = t('posts.kinds.photo');
  await button(page, currentLabel).click();
  for (const kind of POST_KINDS) {
    await button(page, currentLabel).click();
    currentLabel = t(`posts.kinds.${kind}`);
    await radio(page, currentLabel).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await picture(page, `composer-empty-${kind}`);
  }
});

test('a listing', async ({ open, people, picture, t }) => {
  const shop = await people.signIn(TEST_LOGINS.shop);
  const page = await open('/compose?kind=marketplace', { as: shop });
  await radio(page, t('trade.deal.rent')).click();
  await button(page, t('composer.submit')).click();
  await expect(page.getByRole('alert')).toHaveCount(4);
  await picture(page, 'composer-listing-errors');

  await pickFiles(page, t, 'photos', PHOTOS);
  await expect(button(page, t('composer.media.item.image', { number: 4 }))).toBeVisible();
  await textbox(page, t('composer.listing.title')).fill('Fender Twin Reverb');
  await picture(page, 'composer-listing');

  await textbox(page, t('composer.listing.price')).fill('35');
  await radio(page, t('composer.listing.periods.day')).click();
  await textbox(page, t('composer.body.description')).scrollIntoViewIfNeeded();
  await picture(page, 'composer-listing-end');

  await button(page, t('composer.preview')).click();
  await expect(page.getByRole('dialog')).toContainText('Fender Twin Reverb');
  await picture(page, 'composer-listing-preview');
  await leaveSheetBy(page, t('common.close'));

  await button(page, t('common.close')).click();
  await picture(page, 'composer-leave');
});

test('a concert', async ({ open, people, picture, t }) => {
  const page = await open('/compose?kind=concert', { as: await people.signIn(TEST_LOGINS.member) });
  await pickFiles(page, t, 'poster', 'assets/tiles/concerts.webp');
  await textbox(page, t('composer.concert.date')).fill(inDays(20));
  await textbox(page, t('composer.concert.time')).fill('21:30');
  await button(page, t('composer.concert.venueProfile')).click();
  await picture(page, 'composer-venues');

  await leaveSheetBy(page, 'Madrid');
  await picture(page, 'composer-concert');

  await button(page, t('composer.preview')).click();
  await expect(page.getByRole('dialog')).toContainText('21:30');
  await picture(page, 'composer-concert-preview');
});

test('a rejected post', async ({ open, people, picture, t }) => {
  const author = await people.member({ display_name: 'Orquesta '.repeat(6) + 'Lírica' });
  const post = await pendingPost(author, 'video');
  await (await createReviewer(people)).reject(post, 'The video is not yours');
  const page = await open(`/compose?edit=${post.id}`, { as: author });
  await pickFiles(page, t, 'video', fixturePath('video.webm'));
  await expect(page.getByText('video.webm')).toBeVisible();
  await picture(page, 'composer-rejected');
});

test('the outbox', async ({ open, people, picture, t, allow }) => {
  allow.offline();
  allow.refusal(422, '/media');
  const page = await open('/compose?kind=audio', { as: await people.signIn(TEST_LOGINS.member) });
  const damagedFile = { name: 'take-3.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('<html>') };
  await pickAudio(page, damagedFile, t('composer.media.add.audio'));
  await expect(button(page, t('player.play'))).toBeEnabled();
  await picture(page, 'composer-audio');
  await button(page, t('composer.submit')).click();
  await expect(button(page, t('outbox.fix'))).toBeVisible();

  await button(page, t('composer.newPost')).click();
  await button(page, t('posts.kinds.photo')).click();
  await pickFiles(page, t, 'photos', PHOTOS);
  await page.route(
    (url) => url.pathname === '/posts',
    (route) => route.abort(),
  );
  await button(page, t('composer.submit')).click();
  await expect(button(page, t('common.retry'))).toBeVisible();
  await expect(page.getByText(t('outbox.failureToast'))).toHaveCount(0);
  await picture(page, 'outbox');
});
