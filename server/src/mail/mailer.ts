import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 15_000;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from: MAIL_FROM });
  return {
    async send({ to, ...content }) {
      await transport
        .sendMail({ ...content, to: { name: '', address: to } })
        .catch((error: Error) => {
          // A refusal often quotes the address, and failures are both logged and kept in the queue.
          throw new Error(error.message.replace(/\S+@\S+/g, '(address)'));
        });
    },
  };
}
