import { mediaRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { removeOrphanedFile, sweepUploads } from './jobs';
import { MediaRow } from './media.entity';
import { presentMedia } from './present';
import { serveFile } from './serve';
import { copyMedia, uploadMedia } from './upload';

export const media = defineFeature(mediaRoutes, {
  entities: [MediaRow],
  jobs: [removeOrphanedFile, sweepUploads],
  handlers: (context) => ({
    uploadMedia: async (call) => presentMedia(context.settings, await uploadMedia(context, call)),
    copyMedia: async (call) => presentMedia(context.settings, await copyMedia(context, call)),
    getMediaFile: (call) => serveFile(context, call),
  }),
});
