// Redraws clip.mp4. This alone needs ffmpeg, which is why its result is committed.
import { execFileSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { PALETTES } from '../../../scripts/artwork/palettes';
import { crowd } from '../../../scripts/artwork/props/people';
import { beam } from '../../../scripts/artwork/props/room';
import { clubStage } from '../../../scripts/artwork/scenes/stages';
import { at, group, render, repeat } from '../../../scripts/artwork/svg';
import { Random } from '../../../scripts/lib/random';
import { CLIP_COVER, CLIP_PATH } from './clip';
import { tune } from './tunes';

const SECONDS = 8;
const FRAME_RATE = 20;
const SOUND_PATH = `${CLIP_PATH}.wav`;

function frame(index: number): Promise<Buffer> {
  const time = index / FRAME_RATE;
  const palette = PALETTES.fuchsia;
  const scene = group(
    clubStage(palette, new Random(CLIP_COVER.key)),
    repeat(2, (i) =>
      at(
        i * 1000,
        0,
        beam(1100, 130, palette.light),
        1,
        i * 70 - 35 + 22 * Math.sin(time * 1.4 + i),
      ),
    ),
    at(
      0,
      930 - 22 * Math.abs(Math.sin(time * 5.8)),
      crowd(7, palette.night, new Random('front row')),
    ),
  );
  return render(scene, 540).png().toBuffer();
}

const frames = await Promise.all(
  Array.from({ length: SECONDS * FRAME_RATE }, (_, index) => frame(index)),
);
await tune(0).write(SOUND_PATH);
const inputs = ['-f', 'image2pipe', '-r', String(FRAME_RATE), '-i', '-', '-i', SOUND_PATH];
const encoding = `-t ${SECONDS} -c:v libx264 -crf 29 -pix_fmt yuv420p -b:a 40k -af afade=out:st=${SECONDS - 1}:d=1`;
execFileSync('ffmpeg', ['-v', 'error', '-y', ...inputs, ...encoding.split(' '), CLIP_PATH], {
  input: Buffer.concat(frames),
});
await rm(SOUND_PATH);
