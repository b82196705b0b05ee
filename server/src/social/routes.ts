import { socialRoutes } from '@tarima/contract';
import type { Response } from 'express';
import { linkMail, providerLinkedMail } from '../accounts/mails';
import { defineFeature } from '../feature';
import { leaveForProvider, returnFromProvider } from './browser-trip';
import { linkProvider, unlinkProvider } from './links';
import { confirmLink, requestLinkCode } from './matching-email';
import { finishSocialSignIn, signUpWithoutEmail } from './sign-in';
import { SocialStepRow } from './step.entity';
import { sweepSteps, unexpired } from './steps';

function redirect(response: Response, to: URL): void {
  response.setHeader('Cache-Control', 'no-store').redirect(to.href);
}

export const social = defineFeature(socialRoutes, {
  entities: [SocialStepRow],
  jobs: [linkMail, providerLinkedMail, sweepSteps],
  handlers(context) {
    const { db } = context;
    return {
      startSocialSignIn: async (call) =>
        redirect(call.response, await leaveForProvider(context, call)),
      async returnFromProvider(call) {
        redirect(call.response, unexpired(await returnFromProvider(context, call)));
      },
      finishSocialSignIn: ({ body }) => finishSocialSignIn(db, body),
      signUpWithoutEmail: ({ body }) => signUpWithoutEmail(db, body),
      requestLinkCode: ({ body }) => requestLinkCode(context, body.ticket),
      confirmLink: ({ body, request }) => confirmLink(context, body, request.ip ?? ''),
      linkProvider: ({ caller, body }) => linkProvider(db, caller, body),
      unlinkProvider: ({ caller, params }) => unlinkProvider(db, caller, params.provider),
    };
  },
});
