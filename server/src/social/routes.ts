import { socialRoutes } from '@tarima/contract';
import type { Response } from 'express';
import { linkMail, providerLinkedMail } from '../accounts/mails';
import { defineFeature } from '../feature';
import { getClientNetwork } from '../http/client-network';
import { sendNotice } from '../pages/notice';
import { leaveForProvider, returnFromProvider } from './browser-trip';
import { linkProvider, unlinkProvider } from './links';
import { confirmLink, requestLinkCode } from './matching-email';
import { EXPIRED_NOTICE } from './notices';
import { finishSocialSignIn, signUpWithoutEmail } from './sign-in';
import { SocialStepRow } from './step.entity';
import { sweepSteps } from './steps';

function redirect(response: Response, to: URL): void {
  response.setHeader('Cache-Control', 'no-store').redirect(to.href);
}

export const social = defineFeature(socialRoutes, {
  entities: [SocialStepRow],
  jobs: [linkMail, providerLinkedMail, sweepSteps],
  handlers(context) {
    const { db, settings } = context;
    return {
      startSocialSignIn: async (call) =>
        redirect(call.response, await leaveForProvider(context, call)),
      async returnFromProvider(call) {
        const { response } = call;
        const wayBack = await returnFromProvider(context, call);
        if (wayBack) redirect(response, wayBack);
        else sendNotice(settings, response.status(409), (language) => EXPIRED_NOTICE[language]);
      },
      finishSocialSignIn: ({ body }) => finishSocialSignIn(db, body),
      signUpWithoutEmail: ({ body }) => signUpWithoutEmail(db, body),
      requestLinkCode: ({ body }) => requestLinkCode(context, body.ticket),
      confirmLink: ({ body, request }) => confirmLink(context, body, getClientNetwork(request)),
      linkProvider: ({ caller, body }) => linkProvider(db, caller, body),
      unlinkProvider: ({ caller, params }) => unlinkProvider(db, caller, params.provider),
    };
  },
});
