import {
  FlacOutputFormat,
  MovOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  PCM_AUDIO_CODECS,
  WavOutputFormat,
  WebMOutputFormat,
  type MediaCodec,
  type OutputFormat,
} from 'mediabunny';

interface Container {
  readonly contentType: `${'video' | 'audio'}/${string}`;
  readonly codecs: readonly MediaCodec[];
  readonly format: OutputFormat;
}

/** Puts the index first, so that playing starts at once, without holding the file in memory. */
const STREAMABLE = { fastStart: 'reserve' } as const;

/** Nothing is re-encoded, so a recording is kept in the first of these that takes its codecs. */
const CONTAINERS: readonly Container[] = [
  {
    contentType: 'video/webm',
    codecs: ['vp8', 'vp9', 'opus', 'vorbis'],
    format: new WebMOutputFormat(),
  },
  {
    contentType: 'video/mp4',
    codecs: ['avc', 'hevc', 'vp9', 'av1', 'aac', 'mp3', 'opus', 'flac', 'ac3', 'eac3'],
    format: new Mp4OutputFormat(STREAMABLE),
  },
  {
    contentType: 'video/quicktime',
    codecs: ['avc', 'hevc', ...PCM_AUDIO_CODECS],
    format: new MovOutputFormat(STREAMABLE),
  },
  { contentType: 'audio/mpeg', codecs: ['mp3'], format: new Mp3OutputFormat() },
  { contentType: 'audio/mp4', codecs: ['aac'], format: new Mp4OutputFormat(STREAMABLE) },
  { contentType: 'audio/flac', codecs: ['flac'], format: new FlacOutputFormat() },
  { contentType: 'audio/ogg', codecs: ['opus', 'vorbis'], format: new OggOutputFormat() },
  { contentType: 'audio/wav', codecs: PCM_AUDIO_CODECS, format: new WavOutputFormat() },
];

export function containerFor(
  type: 'video' | 'audio',
  codecs: readonly (MediaCodec | null)[],
): Container | undefined {
  return CONTAINERS.find(
    (container) =>
      container.contentType.startsWith(type) &&
      codecs.every((codec) => codec && container.codecs.includes(codec)),
  );
}
