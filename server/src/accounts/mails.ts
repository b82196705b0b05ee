import { defineMail, type MailJob } from '../mail/queue';
import { supportAddress } from '../settings';
import { issueCode } from './codes';
import { mailTexts } from './mail-texts';
import type { CodePurpose } from './mailed-code.entity';
import type { UserRow } from './user.entity';

/** The code is made as its mail leaves, so its minutes start then, however long the mail waited. */
function codeMail(purpose: CodePurpose, to: (user: UserRow) => string | null): MailJob {
  return defineMail({
    name: `mail_${purpose}_code`,
    to,
    async write(context, user, address) {
      const texts = mailTexts[user.language];
      const { subject, body } = texts[purpose];
      const code = await issueCode(context, { user_id: user.id, purpose, address });
      return { subject, paragraphs: [body], code, note: texts.codeNote };
    },
  });
}

function warningMail(event: 'password_changed' | 'email_change' | 'provider_linked'): MailJob {
  return defineMail({
    name: `mail_${event}`,
    write({ settings }, user) {
      const texts = mailTexts[user.language];
      const { subject, body } = texts[event];
      return { subject, paragraphs: [body, texts.ifNotYou(supportAddress(settings))] };
    },
  });
}

export function addressToConfirm(user: UserRow): string | null {
  return user.pending_email ?? (user.email_confirmed_at ? null : user.email);
}

export const confirmationMail = codeMail('confirm', addressToConfirm);
export const resetMail = codeMail('reset', (user) => user.email);
export const linkMail = codeMail('link', (user) => user.email);
export const passwordChangedMail = warningMail('password_changed');
export const emailChangeMail = warningMail('email_change');
export const providerLinkedMail = warningMail('provider_linked');
