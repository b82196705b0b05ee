import { writeFile } from 'node:fs/promises';
import { nth, Random } from '../../../scripts/lib/random';
import type { SampleFile } from '../files';

const RATE = 22_050;
const RING_SECONDS = 2.5;

/** Chords as MIDI notes from the bass up. */
const C = [48, 55, 60, 64, 67];
const G = [43, 55, 59, 62, 67];
const F = [41, 53, 57, 60, 64];
const A_MINOR = [45, 52, 57, 60, 64];
const D_MINOR = [50, 57, 60, 65, 69];
const E = [40, 52, 56, 59, 64];

/** `picking` is the string plucked on each step of a bar, and `step` is in seconds. */
const TUNES = [
  { chords: [C, G, A_MINOR, F], picking: [0, 2, 3, 4, 1, 3, 2, 3], step: 0.27 },
  { chords: [A_MINOR, G, F, E], picking: [0, 2, 3, 4, 3, 2], step: 0.3 },
  { chords: [D_MINOR, G, C, A_MINOR], picking: [0, 4, 2, 3, 1, 4, 3, 2], step: 0.33 },
];

/** Adds a plucked string: harmonics that each die away, the higher the sooner. */
function pluck(track: Float32Array, start: number, note: number, loudness: number): void {
  const turn = (2 * Math.PI * 440 * 2 ** ((note - 69) / 12)) / RATE;
  const ringing = track.subarray(start, start + RING_SECONDS * RATE);
  ringing.forEach((level, i) => {
    const fade = Math.exp((-2.6 * i) / RATE);
    const tone =
      Math.sin(turn * i) +
      0.6 * fade * Math.sin(2 * turn * i) +
      0.4 * fade * fade * Math.sin(3 * turn * i);
    ringing[i] = level + loudness * Math.min(1, i / 80) * fade * tone;
  });
}

/** Mono, 16 bits. */
function toWav(track: Float32Array): Buffer {
  const numbers = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
  const samples = Buffer.from(Int16Array.from(track, (level) => Math.tanh(level) * 32_000).buffer);
  const [PCM_MONO, TWO_BYTES_16_BITS] = [0x0001_0001, 0x0010_0002];
  return Buffer.concat([
    Buffer.from('RIFF'),
    numbers(36 + samples.length),
    Buffer.from('WAVEfmt '),
    numbers(16, PCM_MONO, RATE, RATE * 2, TWO_BYTES_16_BITS),
    Buffer.from('data'),
    numbers(samples.length),
    samples,
  ]);
}

/** Some twenty seconds of picked chords. */
export function tune(index: number): SampleFile {
  const key = `tune ${index % TUNES.length}`;
  const { chords, picking, step } = nth(TUNES, index);
  return {
    key,
    write(path) {
      const random = new Random(key);
      const notes = [...chords, ...chords].flatMap((chord) =>
        picking.map((string) => nth(chord, string)),
      );
      const track = new Float32Array(Math.ceil((notes.length * step + RING_SECONDS) * RATE));
      for (const [beat, note] of notes.entries()) {
        pluck(track, Math.round(beat * step * RATE), note, random.int(16, 24) / 100);
      }
      return writeFile(path, toWav(track));
    },
  };
}
