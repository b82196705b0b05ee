import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Express } from 'express';
import { SMTPServer } from 'smtp-server';
import { listen, type Listener, type ListenOptions } from '../listen';
import { readMessage, type InboxMessage } from './message';
import { inboxPage } from './page';

export interface Inbox extends Listener {
  /** For the server's `SMTP_URL`. */
  readonly smtpUrl: string;
}

const KEPT_MESSAGES = 500;

function createReceiver(messages: InboxMessage[]): SMTPServer {
  return new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 500,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      readMessage(stream, to).then((message) => {
        messages.unshift(message);
        messages.splice(KEPT_MESSAGES);
        done();
      }, done);
    },
  });
}

function createReader(messages: readonly InboxMessage[]): Express {
  return express()
    .get('/', ({ query }, response) => {
      const open = messages.find(({ id }) => id === query.id) ?? messages[0];
      response.send(inboxPage({ messages, open }));
    })
    .get('/messages', ({ query }, response) => {
      response.json(messages.filter(({ to }) => !query.to || to === query.to));
    });
}

/** Takes mail over SMTP and delivers none. `/` shows it; `/messages?to=` lists it, newest first. */
export async function startInbox({
  smtpPort = 0,
  ...address
}: ListenOptions & { smtpPort?: number } = {}): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const receiver = createReceiver(messages);
  receiver.on('error', ({ message }) => console.error(`Inbox: ${message}`));
  const socket = receiver.listen(smtpPort, '127.0.0.1');
  await once(socket, 'listening');
  const reader = await listen(createReader(messages), address);

  return {
    url: reader.url,
    smtpUrl: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    async stop() {
      await Promise.all([reader.stop(), new Promise<void>((closed) => receiver.close(closed))]);
    },
  };
}
