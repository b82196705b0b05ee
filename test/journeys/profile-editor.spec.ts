import sharp from 'sharp';
import { expect, test as base } from '../browser';
import { button, checkbox, group, radio, textbox } from '../browser/locators';
import { addPictures, chooseTown, leaveSheetBy, preview, unfold } from '../browser/profile-form';
import { canvas, download } from '../support/media';

const SOL = { lat: 40.41678, lng: -3.70379 };

const test = base.extend({
  /** Opens the editor of a new profile. `save` presses Save, and gives the profile as it then is. */
  edit: ({ people, open }, provide) =>
    provide(async (input, field = '', device = {}) => {
      const owner = await people.member(input);
      const { id } = owner.profile;
      const page = await open(`/profile/${id}/edit?field=${field}`, { as: owner, ...device });
      async function save() {
        await button(page, 'Save').click();
        await expect(page).toHaveURL(`/app/profile/${id}`);
        return owner.getProfile({ params: { id } });
      }
      return { page, save };
    }),
});

test('a fault unfolds its part and comes into view, whether the form or the server finds it', async ({
  edit,
  allow,
}) => {
  allow.refusal(422, '/profiles');
  const { page, save } = await edit(
    { type: 'rehearsal_space', details: { rooms: [{ name: 'Azul' }] } },
    'phone',
  );
  await expect(textbox(page, 'Phone')).toBeInViewport();
  await textbox(page, 'Phone').fill('944 12 34');
  await button(page, 'Contact and links').click();
  await unfold(await unfold(page, 'Rooms'), 'Azul');
  await textbox(page, 'Price an hour').fill('twelve');
  await button(page, 'Rooms').click();
  await textbox(page, 'Name').scrollIntoViewIfNeeded();

  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter an amount such as 12.50');
  await expect(page.getByRole('alert')).toBeInViewport();
  await textbox(page, 'Price an hour').fill('12');

  await button(page, 'Save').click();
  await expect(page.getByText('Enter a phone number such as')).toBeInViewport();
  await textbox(page, 'Phone').fill('944 12 34 56');
  expect((await save()).details).toEqual({
    rooms: [{ name: 'Azul', price_hour: '12.00' }],
    phone: '+34 944 12 34 56',
  });
});

test('leaving asks first, but only after a change', async ({ edit }) => {
  const { page } = await edit({ type: 'venue' }, 'hours');
  const editor = page.url();
  await textbox(page, 'Name').fill('Another name');
  await button(page, 'Close').click();
  await leaveSheetBy(page, 'Keep editing');
  await expect(textbox(page, 'Name')).toHaveValue('Another name');

  await page.goto(editor);
  await unfold(page, 'The space');
  await button(page, 'Close').click();
  await expect(textbox(page, 'Name')).toBeHidden();
});

test('answers can be taken back', async ({ edit }) => {
  const details = {
    capacity: 200,
    venue_kind: 'bar',
    curfew: '23:00',
    house_pa: true,
    backline: true,
  };
  const { page, save } = await edit({ type: 'venue', details }, 'capacity');
  await button(page, 'Increase: Capacity').click();
  await expect(preview(page)).toContainText('210 people');
  await textbox(page, 'Capacity').clear();
  await radio(page, 'Bar').click();
  await button(page, 'Clear: Curfew').click();
  await unfold(page, 'Equipment');
  await radio(group(page, 'House PA'), 'Yes').click();
  await radio(group(page, 'Backline'), 'No').click();
  expect((await save()).details).toEqual({ backline: false });
});

test('rooms are duplicated, removed and added without mixing their answers', async ({ edit }) => {
  const rooms = [
    { name: 'Azul', area: 20 },
    { name: 'Roja', people: 5 },
    { name: 'Gris', gear: ['pa'] },
  ];
  const { page, save } = await edit({ type: 'rehearsal_space', details: { rooms } }, 'rooms');
  await button(await unfold(page, 'Azul'), 'Remove').click();
  await leaveSheetBy(page, 'Remove');
  await button(page, 'Add a room').click();
  await button(await unfold(page, 'Roja'), 'Duplicate').click();
  expect((await save()).details.rooms).toEqual([
    ...rooms.slice(1),
    { name: 'Room 3' },
    { name: 'Room 4', people: 5 },
  ]);
});

test('split hours are copied to other days, and an overlap is pointed out', async ({ edit }) => {
  const { page, save } = await edit({ type: 'shop' }, 'hours');
  await page.getByRole('button', { name: /^Monday/ }).click();
  await radio(page, 'Open').click();
  await textbox(page, 'Closes').fill('14:00');
  await button(page, 'Add more hours').click();
  await textbox(group(page, 'Hours 2'), 'Opens').fill('13:00');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('These times overlap');
  await textbox(group(page, 'Hours 2'), 'Opens').fill('16:30');
  await button(page, 'Monday to Friday').click();
  await checkbox(page, 'Wednesday').click();
  await leaveSheetBy(page, 'Done');

  const day = [
    { opens: '10:00', closes: '14:00' },
    { opens: '16:30', closes: '20:00' },
  ];
  expect((await save()).details.hours).toEqual({ mon: day, tue: day, wed: [], thu: day, fri: day });
});

test('picking another town clears the pin', async ({ edit }) => {
  const { page, save } = await edit({ type: 'studio', ...SOL }, 'lat');
  const pin = button(page, 'Remove 40.41678, -3.70379');
  await chooseTown(page, 'Madrid');
  await expect(pin).toBeVisible();
  await chooseTown(page, 'Bilbao');
  await expect(pin).toBeHidden();
  expect(await save()).toMatchObject({ city: 'Bilbao', approximate: true });
});

test('"Use my location" fills in the town, and a home is kept to a kilometre', async ({ edit }) => {
  const { page, save } = await edit({ type: 'musician' }, 'lat', { position: SOL });
  await button(page, 'Use my location').click();
  await expect(button(page, 'City: Madrid')).toBeVisible();
  expect(await save()).toMatchObject({ city: 'Madrid', lat: 40.42, lng: -3.7 });
});

test('a tap on the map moves the pin off the centre of the town', async ({ edit }) => {
  const { page, save } = await edit({ type: 'luthier' }, 'lat');
  await page.locator('.leaflet-container').click({ position: { x: 80, y: 60 } });
  await expect(page.getByRole('button', { name: /^Remove 40\./ })).toBeVisible();

  const { approximate, lat, lng, town } = await save();
  expect(approximate).toBe(false);
  expect(lat).toBeGreaterThan(town.lat);
  expect(lng).toBeLessThan(town.lng);
});

test('photos leave the device upright, within 2048 px, not enlarged and with no black ground', async ({
  edit,
}) => {
  const { page, save } = await edit({}, 'avatar_id');
  const sideways = canvas({ width: 3000, height: 1500 }).withMetadata({ orientation: 6 }).jpeg();
  const transparent = canvas({ width: 300, height: 200, background: '#00000000' }).png();

  // An upload is held until the picture that stands in its frame, which is the file sent, is read.
  async function sentAs(slot, picture) {
    const held = new Promise((resolve) => page.route('**/media', resolve, { times: 1 }));
    await addPictures(page, slot, await picture.toBuffer());
    const bytes = await page
      .locator('img[src^="blob:"]')
      .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
    await expect(button(page, 'Uploading pictures')).toBeDisabled();
    await (await held).continue();
    await expect(button(page, `Change: ${slot}`)).toBeVisible();
    return sharp(Buffer.from(bytes)).metadata();
  }
  expect(await sentAs('Cover', sideways)).toMatchObject({
    format: 'jpeg',
    width: 1024,
    height: 2048,
  });
  expect(await sentAs('Profile picture', transparent)).toMatchObject({
    format: 'jpeg',
    width: 300,
    height: 200,
  });

  const { avatar, cover } = await save();
  expect(cover).toMatchObject({ width: 1024, height: 2048 });
  const { channels } = await sharp(await download(avatar.url)).stats();
  expect(channels[0].min).toBeGreaterThan(250);
});

test('a failed upload holds the save back until it is retried, and a non-picture is refused', async ({
  edit,
  allow,
}) => {
  allow.offline();
  const { page, save } = await edit({ type: 'venue' }, 'photo_ids');
  const photos = await Promise.all([100, 200].map((width) => canvas({ width }).jpeg().toBuffer()));
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await addPictures(page, 'Gallery', ...photos);
  await expect(page.getByRole('alert')).toContainText('A picture was not uploaded');
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Upload again').click();
  await button(page, 'Photo 2').click();
  await leaveSheetBy(page, 'Show it first');

  await addPictures(page, 'Cover', Buffer.from('<html>not a picture</html>'));
  await expect(page.getByText('That file cannot be read as a picture')).toBeVisible();
  expect(await save()).toMatchObject({ cover: null, photos: [{ width: 100 }, { width: 200 }] });
});
