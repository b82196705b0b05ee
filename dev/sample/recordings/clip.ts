import { copyFile } from 'node:fs/promises';
import { clubStage } from '../../../scripts/artwork/scenes/stages';
import { picture, type SampleFile } from '../files';

/** From the project's root, because the browser tests run this file from a bundle elsewhere. */
export const CLIP_PATH = 'dev/sample/recordings/clip.mp4';

export const CLIP: SampleFile = { key: 'clip', write: (path) => copyFile(CLIP_PATH, path) };

/** The stage that the clip shows, which is also its cover. */
export const CLIP_COVER = picture('clip cover', clubStage, 6);
