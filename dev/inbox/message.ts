import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { MAILED_CODE } from '@tarima/contract';
import { simpleParser } from 'mailparser';

export interface InboxMessage {
  readonly id: string;
  readonly to: string;
  readonly from: string;
  readonly subject: string;
  readonly text: string;
  readonly html: string;
  /** The code to type into the app, in a mail that carries one. */
  readonly code: string | null;
  readonly received_at: string;
}

export function codeIn(text: string): string | null {
  return new RegExp(`^\\d{${MAILED_CODE.digits}}$`, 'm').exec(text)?.[0] ?? null;
}

export async function readMessage(source: Readable, to: string): Promise<InboxMessage> {
  const { from, subject = '', text = '', html } = await simpleParser(source);
  return {
    id: randomUUID(),
    to,
    from: from?.text ?? '',
    subject,
    text,
    html: html || '',
    code: codeIn(text),
    received_at: new Date().toISOString(),
  };
}
