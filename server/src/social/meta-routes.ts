import { metaRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { sendNotice } from '../pages/notice';
import { PAGE_TEXTS } from '../pages/texts';
import { deauthorize, deleteProviderData, isConfirmationCode } from './meta-callbacks';
import { deletionNotice } from './notices';

export const metaCallbacks = defineFeature(metaRoutes, {
  handlers: (context) => ({
    deauthorizeProvider: (call) => deauthorize(context, call),
    deleteProviderData: (call) => deleteProviderData(context, call),
    getProviderDeletion({ params: { provider, code }, response }) {
      const isOurs = isConfirmationCode(context.settings, provider, code);
      sendNotice(context.settings, response.status(isOurs ? 200 : 404), (language) =>
        isOurs ? deletionNotice(language, provider, code) : PAGE_TEXTS[language].unavailable,
      );
    },
  }),
});
