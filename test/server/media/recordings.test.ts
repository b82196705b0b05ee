import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { expect, test } from 'vitest';
import { MEDIA_LIMITS } from '@tarima/contract';
import { download, fixture, upload } from '../../support/media';
import { testServer } from '../../support/server';

const server = await testServer();
const member = await server.account();

/** The fixtures' latitude as text, or the MP4 box that holds it as a number. */
const LOCATION = /43\.2627|loci/;
const open = (bytes) => new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });

async function encodedTracks(bytes) {
  const tracks = [];
  for (const track of await open(bytes).getTracks()) {
    const packets = [];
    for await (const { data } of new EncodedPacketSink(track).packets()) packets.push(data);
    tracks.push(Buffer.concat(packets).toString('base64'));
  }
  return tracks;
}

test.each([
  ['video.mp4', 'video/mp4', 4],
  ['video.webm', 'video/webm', 4],
  ['silent-portrait.mov', 'video/mp4', 2],
  ['audio.mp3', 'audio/mpeg', 12],
  ['audio.m4a', 'audio/mp4', 2],
  ['audio.ogg', 'audio/ogg', 2],
  ['audio.opus', 'audio/ogg', 2],
  ['audio.flac', 'audio/flac', 1],
  ['audio.wav', 'audio/wav', 1],
])('%s is measured and served as %s, whole but for its location', async (name, type, seconds) => {
  const original = await fixture(name);
  expect(original.toString('latin1')).toMatch(LOCATION);

  const media = await upload(member, original);
  const response = await fetch(media.url);
  const served = Buffer.from(await response.arrayBuffer());
  expect(response.headers.get('Content-Type')).toBe(type);
  expect(media).toMatchObject({
    type: type.split('/')[0],
    duration_s: seconds,
    size_bytes: served.length,
  });
  expect(served.toString('latin1')).not.toMatch(LOCATION);
  expect(await encodedTracks(served)).toEqual(await encodedTracks(original));
});

test('bare AAC is put in a container that players can seek in', async () => {
  const { url, duration_s } = await upload(member, fixture('audio.aac'));
  expect(duration_s).toBe(2);
  expect(await open(await download(url)).getMimeType()).toMatch(/^audio\/mp4/);
});

test('a video filmed upright stays upright, and has its index first', async () => {
  const video = await upload(member, fixture('silent-portrait.mov'));
  expect(video).toMatchObject({ width: 180, height: 320 });
  const served = await download(video.url);
  expect(await (await open(served).getPrimaryVideoTrack()).getDisplayHeight()).toBe(320);
  expect(served.indexOf('moov')).toBeLessThan(served.indexOf('mdat'));
});

test('a screen recording that starts still and then moves keeps every frame', async () => {
  const sample = await open(await fixture('too-long.mp4')).getPrimaryVideoTrack();
  const frame = await new EncodedPacketSink(sample).getFirstPacket();
  const decoderConfig = await sample.getDecoderConfig();
  const frames = new EncodedVideoPacketSource('avc');
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  output.addVideoTrack(frames);
  await output.start();
  let timestamp = 0;
  for (const duration of [...Array(300).fill(1 / 4), ...Array(1280).fill(1 / 64)]) {
    await frames.add(frame.clone({ timestamp, duration }), { decoderConfig });
    timestamp += duration;
  }
  await output.finalize();

  const { url, duration_s } = await upload(member, output.target.buffer);
  const served = await open(await download(url)).getPrimaryVideoTrack();
  expect([duration_s, (await served.computePacketStats()).packetCount]).toEqual([95, 1580]);
});

test('audio whose header claims days is kept at its true length and weight', async () => {
  const bytes = await fixture('audio.m4a');
  const honest = await upload(member, bytes);
  bytes.writeUInt32BE(0xf000_0000, bytes.indexOf('mdhd') + 20);
  expect(await upload(member, bytes)).toMatchObject({
    duration_s: 2,
    size_bytes: honest.size_bytes,
  });
});

test.each([
  ['too-long.mp4', 'video_too_long'],
  ['mpeg4-part2.mp4', 'unsupported_codec'],
  ['lossless-alac.m4a', 'unsupported_codec'],
])('%s is refused as %s', async (name, code) => {
  await expect(upload(member, fixture(name))).rejects.toMatchObject({ status: 422, code });
});

test('a video that was cut short is refused as damaged, wherever its index is', async () => {
  const indexLast = await fixture('video.mp4');
  const indexFirst = await download((await upload(member, indexLast)).url);
  for (const whole of [indexLast, indexFirst]) {
    await expect(upload(member, whole.subarray(0, -8000))).rejects.toMatchObject({
      code: 'damaged_file',
    });
  }
});

test.each([
  ['audio.m4a', MEDIA_LIMITS.audio.bytes + 1, 'audio_too_large'],
  ['video.mp4', MEDIA_LIMITS.video.bytes + 1, 'video_too_large'],
])('%s grown to %i bytes is refused as %s', async (name, bytes, code) => {
  const grown = Buffer.concat([await fixture(name)], bytes);
  await expect(upload(member, grown)).rejects.toMatchObject({ status: 413, code });
  expect(await upload(member, grown.subarray(0, -1))).toHaveProperty('id');
});
