import { openApiRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { describeApi } from './document';

export const openApi = defineFeature(openApiRoutes, {
  handlers: ({ settings }) => {
    let json: string | undefined;
    return {
      getOpenApi: ({ response }) => {
        json ??= JSON.stringify(describeApi(settings));
        response.type('json').set('Cache-Control', 'public, max-age=300').send(json);
      },
    };
  },
});
