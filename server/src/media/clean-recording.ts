import { stat } from 'node:fs/promises';
import {
  ADTS,
  Conversion,
  FilePathSource,
  FilePathTarget,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  Output,
  QTFF,
  WAVE,
  WEBM,
  type InputTrack,
  type OutputFormat,
} from 'mediabunny';
import { Refusal } from '../refusal';
import { enforceLimits, type CleanedFile } from './cleaned-file';
import { containerFor } from './containers';

/** Not `ALL_FORMATS`: that takes in playlists, which would have us read the files that they name. */
const FORMATS = [MP4, QTFF, WEBM, MATROSKA, WAVE, OGG, FLAC, MP3, ADTS];
const WRITE_CHUNK_BYTES = 1024 * 1024;
/** Three hours of AAC, and far more frames than any video that is short enough. */
const MAX_PACKETS = 500_000;
/** A video that holds less than this share of what its header promises was cut short. */
const WHOLE_ENOUGH = 0.9;

async function reading<Result>(
  path: string,
  work: (input: Input) => Promise<Result>,
): Promise<Result> {
  // A read-ahead that fails once nothing waits for it would otherwise end the process.
  const source = new FilePathSource(path, { handleUnhandledError: () => undefined });
  const input = new Input({ source, formats: FORMATS });
  try {
    return await work(input);
  } finally {
    input.dispose();
  }
}

async function promisedSeconds(track: InputTrack): Promise<number> {
  const end = (await track.getDurationFromMetadata()) ?? 0;
  return end - Math.max(0, await track.getFirstTimestamp());
}

/**
 * Sizes the room kept for an MP4's index. The library's own estimate is too small for a screen
 * recording that starts still, and boundless for a file whose header is wrong.
 */
async function countPackets(track: InputTrack): Promise<{ maximumPacketCount: number }> {
  return { maximumPacketCount: (await track.computePacketStats(MAX_PACKETS)).packetCount };
}

/** Copies the main picture and sound as they are. Tags and other tracks may tell a place. */
async function copyTracks(input: Input, format: OutputFormat, path: string): Promise<void> {
  const target = new FilePathTarget(path, { chunkSize: WRITE_CHUNK_BYTES });
  const output = new Output({ format, target });
  try {
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      video: countPackets,
      audio: countPackets,
      tags: {},
      copy: { mode: 'forced', shiftTolerance: Infinity },
      showWarnings: false,
    });
    if (conversion.discardedTracks.length > 0) throw new Refusal('unsupported_codec');
    await conversion.execute();
  } catch (error) {
    await output.cancel();
    throw error;
  }
}

export function cleanRecording(original: string, originalBytes: number): Promise<CleanedFile> {
  return reading(original, async (input) => {
    const video = await input.getPrimaryVideoTrack();
    const tracks = [video, await input.getPrimaryAudioTrack()].filter((track) => track !== null);
    if (tracks.length === 0) throw new Refusal('damaged_file');
    const type = video ? 'video' : 'audio';
    // The headers of sound files are often wrong, so only a video is held to its own.
    const promised = video ? await promisedSeconds(video) : 0;
    enforceLimits({ type, size_bytes: originalBytes, duration_s: promised });

    const container = containerFor(
      type,
      await Promise.all(tracks.map((track) => track.getCodec())),
    );
    if (!container) throw new Refusal('unsupported_codec');
    const path = `${original}.full`;
    await copyTracks(input, container.format, path);

    const seconds = await reading(path, (copy) => copy.computeDuration());
    if (seconds <= Math.max(0, promised * WHOLE_ENOUGH - 1)) throw new Refusal('damaged_file');
    const duration_s = Math.max(1, Math.round(seconds));
    enforceLimits({ type, duration_s });

    return {
      facts: {
        type,
        content_type: container.contentType,
        size_bytes: (await stat(path)).size,
        duration_s,
        width: await video?.getDisplayWidth(),
        height: await video?.getDisplayHeight(),
      },
      sizes: [{ size: 'full', path }],
    };
  });
}
