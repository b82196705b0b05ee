import { tune } from '../../dev/sample/recordings/tunes';
import { expect, test } from '../browser';
import { button } from '../browser/locators';
import { createAudience, getPostCard, uploadSamples } from '../browser/posts';
import { upload } from '../support/media';

const getDock = (page) => page.getByRole('region', { name: 'Now playing' });

/** Runs in the page. Audio elements are not in the document, so they are recorded as they play. */
function recordMediaElements() {
  const { play } = HTMLMediaElement.prototype;
  window.mediaElements = new Set();
  HTMLMediaElement.prototype.play = function recordAndPlay() {
    window.mediaElements.add(this);
    return play.call(this);
  };
}

const getPlayingMedia = (page) =>
  page.evaluate(() =>
    [...window.mediaElements]
      .filter((element) => !element.paused && element.currentTime > 0)
      .map(({ localName, currentTime, src }) => ({ localName, currentTime, src })),
  );

const expectPlaying = (page, expected) =>
  expect.poll(() => getPlayingMedia(page), { intervals: [50] }).toMatchObject(expected);

async function openAndPlay(open, reader) {
  const page = await open('/', { as: reader });
  await page.evaluate(recordMediaElements);
  await button(getPostCard(page, 'Azoteas'), 'Play').first().click();
  return page;
}

async function playAudioPost({ people, open }, { withVideo = false } = {}) {
  const { author, reader, publish } = await createAudience(people);
  if (withVideo) await publish(author, 'video');
  const media_ids = await uploadSamples(author, [tune(0)]);
  const post = await publish(author, 'audio', { body: 'Azoteas', media_ids });
  const page = await openAndPlay(open, reader);
  await expectPlaying(page, [{ localName: 'audio' }]);
  return { page, post };
}

test('audio goes on in other tabs and screens, where the dock pauses it', async ({
  people,
  open,
}) => {
  const { page } = await playAudioPost({ people, open });

  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.getByRole('button', { name: /^Azoteas/ }).click();
  await expect(page.getByRole('heading', { name: 'Comments' })).toBeVisible();
  await expectPlaying(page, [{ localName: 'audio' }]);

  await button(getDock(page), 'Pause').click();
  await expectPlaying(page, []);
});

test('the full player seeks', async ({ people, open }) => {
  const { page, post } = await playAudioPost({ people, open });
  await button(getDock(page), 'Pause').click();
  await button(page, 'Open the player: Azoteas').click();
  const player = page.getByRole('dialog', { name: 'Now playing' });
  const midpoint = post.media[0].duration_s / 2;

  await player.getByRole('slider', { name: 'Position' }).click();

  await expect
    .poll(() => page.evaluate(() => [...window.mediaElements][0].currentTime))
    .toBeCloseTo(midpoint, 0);
});

test("the system's media controls name the track", async ({ people, open }) => {
  const { page } = await playAudioPost({ people, open });

  const metadata = await page.evaluate(() => {
    const { title, artist } = navigator.mediaSession.metadata;
    return { title, artist };
  });

  expect(metadata).toEqual({ title: 'Azoteas', artist: 'Los Vencejos' });
});

test("a post's next track follows the one that ends", async ({ people, open }) => {
  const { author, reader, publish } = await createAudience(people);
  const shortTrack = await upload(author, 'audio');
  const media_ids = [shortTrack.id, ...(await uploadSamples(author, [tune(0)]))];
  const post = await publish(author, 'audio', { body: 'Azoteas', media_ids });

  const page = await openAndPlay(open, reader);

  await expectPlaying(page, [{ src: post.media[1].url }]);
  await expect(getDock(page)).toContainText('2. Azoteas');
});

test('audio and video never play together', async ({ people, open }) => {
  const { page } = await playAudioPost({ people, open }, { withVideo: true });

  await page.getByRole('button', { name: /^Play video/ }).click();
  const video = page.locator('video');
  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
  expect(await getPlayingMedia(page)).not.toContainEqual(
    expect.objectContaining({ localName: 'audio' }),
  );

  await button(getDock(page), 'Play').click();
  await expect(video).toBeHidden();
  await expectPlaying(page, [{ localName: 'audio' }]);
});
