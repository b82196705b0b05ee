import { accountRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { getClientNetwork } from '../http/client-network';
import { getAbout } from './about';
import { changeEmail, confirmEmail, resendEmailCode } from './email';
import { IdentityRow } from './identity.entity';
import { MailedCodeRow } from './mailed-code.entity';
import { confirmationMail, emailChangeMail, passwordChangedMail, resetMail } from './mails';
import { getMe, updateMe } from './me';
import { changePassword, confirmReset, requestReset } from './new-password';
import { SessionRow } from './session.entity';
import { closeSessions, dropIfSignedOut } from './sessions';
import { register, signIn } from './sign-in';
import { UserRow } from './user.entity';

export const accounts = defineFeature(accountRoutes, {
  entities: [UserRow, SessionRow, IdentityRow, MailedCodeRow],
  jobs: [confirmationMail, resetMail, passwordChangedMail, emailChangeMail],
  onSocket: dropIfSignedOut,
  handlers(context) {
    const { db, live, settings } = context;
    return {
      getAbout: ({ query }) => getAbout(settings, query.platform),
      register: ({ body }) => register(context, body),
      signIn: ({ body, request }) => signIn(context, body, getClientNetwork(request)),
      signOut: ({ caller }) => closeSessions(db, live, { id: caller.session_id }),
      signOutEverywhere: ({ caller }) => closeSessions(db, live, { user_id: caller.user_id }),
      requestReset: ({ body }) => requestReset(context, body.email),
      confirmReset: ({ body, request }) => confirmReset(context, body, getClientNetwork(request)),
      getMe: ({ caller }) => getMe(context, caller),
      setLanguage: ({ caller, body }) => updateMe(db, caller, { language: body.language }),
      changePassword: ({ caller, body }) => changePassword(context, caller, body),
      changeEmail: ({ caller, body }) => changeEmail(context, caller, body),
      cancelEmailChange: ({ caller }) => updateMe(db, caller, { pending_email: null }),
      resendEmailCode: ({ caller }) => resendEmailCode(context, caller),
      confirmEmail: ({ caller, body }) => confirmEmail(context, caller, body.code),
    };
  },
});
