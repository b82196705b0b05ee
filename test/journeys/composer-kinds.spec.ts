import { POST_KINDS } from '@tarima/contract';
import { expect, test } from '../browser';
import {
  addPhoto,
  listOwnPosts,
  pickAudio,
  pickFromLibrary,
  submitPost,
} from '../browser/composer';
import { button, group, radio, textbox } from '../browser/locators';
import { createReviewer } from '../browser/posts';
import { leaveSheetBy } from '../browser/profile-form';
import { fixturePath } from '../support/media';
import { inDays } from '../support/posts';

const NEXT_MONTH = inDays(30);

/** For each kind: how its form is filled, the post that results, and text that a reader sees. */
const CASES = {
  photo: {
    async fillForm(page) {
      await addPhoto(page);
      await textbox(page, 'Caption (optional)').fill('Soundcheck');
    },
    expected: { media: [{ type: 'image' }] },
    visibleText: 'Soundcheck',
  },
  video: {
    async fillForm(page) {
      await pickFromLibrary(page, 'Add a video', fixturePath('video.webm'));
      await textbox(page, 'Caption (optional)').fill('The encore');
    },
    expected: { media: [{ type: 'video' }, { type: 'image' }] },
    visibleText: 'The encore',
  },
  audio: {
    async fillForm(page) {
      await addPhoto(page, 'Add a cover');
      await pickAudio(page, fixturePath('audio.mp3'));
      await textbox(page, 'Caption (optional)').fill('First mix');
    },
    expected: { media: [{ type: 'audio' }, { type: 'image' }] },
    visibleText: 'First mix',
  },
  text: {
    fillForm: (page) => textbox(page, 'Your post').fill('Looking for a drummer'),
    expected: { body: 'Looking for a drummer' },
    visibleText: 'Looking for a drummer',
  },
  link: {
    async fillForm(page) {
      await textbox(page, 'Link').fill('www.example.org/band');
      await textbox(page, 'Title (optional)').fill('Our site');
    },
    expected: { links: [{ url: 'https://www.example.org/band', title: 'Our site' }] },
    visibleText: 'Our site',
  },
  playlist: {
    async fillForm(page) {
      await textbox(page, 'Link').fill('example.org/a');
      await textbox(page, 'Title (optional)').fill('Side A');
      await button(page, 'Add a track').click();
      await textbox(group(page, 'Track 2'), 'Link').fill('example.org/b');
      await button(page, 'Options: Track 2').click();
      await leaveSheetBy(page, 'Move earlier');
    },
    expected: { links: [{ url: 'https://example.org/b' }, { url: 'https://example.org/a' }] },
    visibleText: 'Side A',
  },
  offer: {
    async fillForm(page) {
      await textbox(page, 'Title').fill('Two sets for one');
      await textbox(page, 'Valid until (optional)').fill(NEXT_MONTH);
    },
    expected: { offer: { valid_until: NEXT_MONTH } },
    visibleText: 'Two sets for one',
  },
  concert: {
    async fillForm(page) {
      await addPhoto(page, 'Add the poster');
      await textbox(page, 'Date').fill(NEXT_MONTH);
      await textbox(page, 'Time').fill('21:30');
      await textbox(page, 'Venue name').fill('Kafe Antzokia');
      await textbox(page, 'Address').fill('San Vicente 2');
    },
    expected: { concert: { local_starts_at: `${NEXT_MONTH}T21:30`, city: 'Bilbao' } },
    visibleText: 'Kafe Antzokia',
  },
  lesson: {
    async fillForm(page) {
      await button(page, 'Subject').click();
      await radio(page, 'Music theory').click();
      await radio(page, 'Online').click();
      await textbox(page, 'Price per hour (optional)').fill('22,5');
    },
    expected: { lesson: { subject: 'music_theory', mode: 'online', price_per_hour: '22.50' } },
    visibleText: 'Music theory',
  },
  marketplace: {
    async fillForm(page) {
      await addPhoto(page);
      await textbox(page, 'Title').fill('Fender Jazz Bass');
      await textbox(page, 'Price').fill('1.250,50');
    },
    expected: {
      listing: { price: '1250.50', currency: 'EUR', city: 'Bilbao', seller_kind: 'private' },
    },
    visibleText: 'Fender Jazz Bass',
  },
};

for (const kind of POST_KINDS) {
  const { fillForm, expected, visibleText } = CASES[kind];

  test(`a post of kind ${kind} is published, approved and seen by a follower`, async ({
    people,
    open,
    t,
  }) => {
    const author = await people.member({ city: 'Bilbao' });
    const follower = await people.member();
    const { approve } = await createReviewer(people);
    await follower.followProfile({ params: { id: author.profile.id } });

    const page = await open('/compose', { as: author });
    await page.getByRole('button', { name: t(`posts.kinds.${kind}`) }).click();
    await fillForm(page);
    await submitPost(page);

    const posts = await listOwnPosts(author);
    expect(posts).toMatchObject([{ kind, status: 'pending', ...expected }]);
    await approve(posts[0]);
    const feed = await open('/', { as: follower });
    await expect(feed.getByRole('article')).toContainText(visibleText);
  });
}
