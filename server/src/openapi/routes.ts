import { openApiRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { describeApi } from './document';

export const openApi = defineFeature(openApiRoutes, {
  handlers: ({ settings }) => {
    let json: Buffer | undefined;
    return {
      getOpenApi: ({ response }) => {
        json ??= Buffer.from(JSON.stringify(describeApi(settings)));
        response.type('json').set('Cache-Control', 'public, max-age=300').send(json);
      },
    };
  },
});
