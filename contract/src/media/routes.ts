import { z } from 'zod';
import { declareRoutes, idParams, queryNumber } from '../core';
import { mediaSchema, PICTURE_SIZES } from './media';

export const mediaRoutes = declareRoutes({
  uploadMedia: {
    method: 'POST',
    path: '/media',
    access: 'member',
    summary: 'Uploads a picture, a video or an audio file, in the part named `file`',
    consumes: 'multipart/form-data',
    output: mediaSchema,
    creates: true,
    rate: 'upload',
  },
  copyMedia: {
    method: 'POST',
    path: '/media/:id/copies',
    access: 'member',
    summary: "Makes an unused copy of one's own upload, for another post to take",
    params: idParams,
    output: mediaSchema,
    creates: true,
    rate: 'upload',
  },
  getMediaFile: {
    method: 'GET',
    path: '/media/:id',
    access: 'public',
    summary: 'Serves a file, or a range of it. A private one needs the signature in its `url`',
    params: idParams,
    query: z.object({
      size: z.enum(PICTURE_SIZES).default('full'),
      expires: queryNumber(z.number().int()).optional(),
      signature: z.string().max(100).optional(),
    }),
    produces: '*/*',
  },
});
