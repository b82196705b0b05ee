import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { expect, test } from 'vitest';
import { MEDIA_LIMITS, pictureUrl } from '@tarima/contract';
import { canvas, download, upload } from '../../support/media';
import { testServer } from '../../support/server';

const server = await testServer();
const member = await server.account();

async function colourAt(bytes, left, top) {
  const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

test('a sideways photo with a position is served upright and without it', async () => {
  const leftHalf = await canvas({ width: 200, height: 200, background: 'red' }).png().toBuffer();
  const photo = await canvas({ width: 400, height: 200, background: 'blue' })
    .composite([{ input: leftHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 15/1 46/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });

  const picture = await upload(member, photo);
  expect(picture).toMatchObject({ type: 'image', width: 200, height: 400, duration_s: null });
  for (const size of ['small', 'medium', 'full']) {
    const served = await download(pictureUrl(picture, size));
    const { exif, xmp, iptc, orientation, height } = await sharp(served).metadata();
    expect([exif, xmp, iptc, orientation].filter(Boolean)).toEqual([]);
    expect(await colourAt(served, 10, 10)).toEqual([1, 0, 0]);
    expect(await colourAt(served, 10, height - 10)).toEqual([0, 0, 1]);
  }
});

test('a transparent picture gets a white ground', async () => {
  const { url } = await upload(member, canvas({ background: '#00000000' }).png().toBuffer());
  expect(await colourAt(await download(url), 5, 5)).toEqual([1, 1, 1]);
});

test.each([
  { width: 300, height: 200, served: [300, 300, 300] },
  { width: 3000, height: 1500, served: [320, 1024, 2048] },
  { width: 5000, height: 1, served: [320, 1024, 2048] },
])('a picture of $width by $height is served $served wide', async ({ served, ...shape }) => {
  const picture = await upload(member, canvas(shape).png().toBuffer());
  const files = await Promise.all(
    ['small', 'medium', 'full'].map((size) => download(pictureUrl(picture, size))),
  );
  const facts = await Promise.all(files.map((file) => sharp(file).metadata()));
  expect(facts).toMatchObject(served.map((width) => ({ format: 'jpeg', width })));
  expect(picture).toMatchObject({ width: served[2], size_bytes: files[2].length });
});

test.each([
  ['JPEG', canvas().jpeg()],
  ['CMYK JPEG', canvas().withIccProfile('cmyk').toColourspace('cmyk').jpeg()],
  ['wide-gamut JPEG', canvas().withIccProfile('p3').jpeg()],
  ['16-bit PNG', canvas().toColourspace('rgb16').png()],
  ['WebP', canvas().webp()],
  ['GIF', canvas().gif()],
  ['AVIF', canvas().avif()],
])('a red %s has a red main colour and placeholder', async (_format, image) => {
  const { color, thumbhash } = await upload(member, image.toBuffer());
  expect(color).toMatch(/^#[bc].[23].[23].$/);
  const { r, g } = thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64'));
  expect(r).toBeGreaterThan(0.7);
  expect(g).toBeLessThan(0.3);
});

test('a greyscale picture is accepted', async () => {
  const grey = canvas({ background: '#888888' }).toColourspace('b-w').png().toBuffer();
  expect(await upload(member, grey)).toMatchObject({ color: '#888888' });
});

test('a picture that was cut short is refused as damaged', async () => {
  const whole = await canvas({ width: 800, height: 800 }).jpeg().toBuffer();
  await expect(upload(member, whole.subarray(0, whole.length / 2))).rejects.toMatchObject({
    status: 422,
    code: 'damaged_file',
  });
});

test('too many pixels are refused on the word of the header, before any is decoded', async () => {
  const jpeg = await canvas().jpeg().toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(8001, frameHeader + 5);
  jpeg.writeUInt16BE(8000, frameHeader + 7);
  await expect(upload(member, jpeg)).rejects.toMatchObject({ code: 'too_many_pixels' });
});

test('a picture may weigh its limit and not a byte more', async () => {
  const jpeg = await canvas().jpeg().toBuffer();
  const padded = (bytes) => Buffer.concat([jpeg], bytes);
  expect(await upload(member, padded(MEDIA_LIMITS.image.bytes))).toMatchObject({ width: 64 });
  await expect(upload(member, padded(MEDIA_LIMITS.image.bytes + 1))).rejects.toMatchObject({
    status: 413,
    code: 'image_too_large',
  });
});
