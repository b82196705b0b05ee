import { copyFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { clubStage } from '../../../scripts/artwork/scenes/stages';
import { picture, type SampleFile } from '../files';

export const CLIP_PATH = fileURLToPath(new URL('clip.mp4', import.meta.url));

export const CLIP: SampleFile = { key: 'clip', write: (path) => copyFile(CLIP_PATH, path) };

/** The stage that the clip shows, which is also its cover. */
export const CLIP_COVER = picture('clip cover', clubStage, 6);
