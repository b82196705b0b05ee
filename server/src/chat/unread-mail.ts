import type { Language } from '@tarima/contract';
import { LessThan, MoreThan, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { canReachSql } from '../access/people';
import { transaction } from '../database/transaction';
import { defineJob } from '../jobs/job';
import type { Letter } from '../mail/letter';
import { defineMail, queueMail } from '../mail/queue';
import { wantsSql } from '../notifications/toggles';
import { webAppUrl } from '../settings';
import { appearanceJson } from './appearance';
import { SideRow } from './side.entity';

const PATIENCE_MS = 3_600_000;
const NAMED_SENDERS = 10;

interface Waiting {
  readonly name: string;
  readonly count: number;
}

// The mail says who wrote, and never what: a mailbox is less private than the app.
const LETTERS: Record<Language, (waiting: Waiting[], url: string) => Letter> = {
  en: (waiting, url) => ({
    subject: 'You have unread messages on Tarima',
    paragraphs: waiting.map(
      ({ name, count }) => `${name} sent you ${count === 1 ? 'a message' : `${count} messages`}.`,
    ),
    button: { label: 'Open your chats', url },
    note: 'You can switch these e-mails off in Settings, under Notifications.',
  }),
  es: (waiting, url) => ({
    subject: 'Tienes mensajes sin leer en Tarima',
    paragraphs: waiting.map(
      ({ name, count }) =>
        `${name} te ha enviado ${count === 1 ? 'un mensaje' : `${count} mensajes`}.`,
    ),
    button: { label: 'Abrir tus chats', url },
    note: 'Puedes desactivar estos correos en Ajustes, en Notificaciones.',
  }),
};

function worthMailingSql(side: string): string {
  return `${canReachSql(`${side}.user_id`, `${side}.peer_id`)}
    AND ${wantsSql(`${side}.user_id`, 'unread_message_email')}`;
}

function findWaiting(db: EntityManager, user_id: string): Promise<Waiting[]> {
  return db
    .createQueryBuilder(SideRow, 'side')
    .select(`${appearanceJson('side.peer_id', 'side.peer_profile_id')} ->> 'display_name'`, 'name')
    .addSelect('side.unread_count', 'count')
    .where({ user_id, unread_count: MoreThan(0) })
    .andWhere(worthMailingSql('side'))
    .orderBy('side.active_at', 'DESC')
    .limit(NAMED_SENDERS)
    .getRawMany<Waiting>();
}

export const unreadMessagesMail = defineMail({
  name: 'mail_unread_messages',
  async write({ db, settings }, user) {
    const waiting = await findWaiting(db, user.id);
    if (waiting.length === 0) return null;
    return LETTERS[user.language](waiting, `${webAppUrl(settings)}/chats`);
  },
});

/** A conversation is announced once, and not again until all of it has been read. */
export const announceUnreadMessages = defineJob({
  name: 'announce_unread_messages',
  payload: z.unknown(),
  schedule: '*/5 * * * *',
  run: ({ db }) =>
    transaction(db, async (tx) => {
      const result = await tx
        .createQueryBuilder()
        .update(SideRow, { unannounced_since: null })
        .where({ unannounced_since: LessThan(new Date(Date.now() - PATIENCE_MS)) })
        .returning(`user_id, ${worthMailingSql('conversation_sides')} AS wanted`)
        .execute();
      const due: { user_id: string; wanted: boolean }[] = result.raw;
      for (const { user_id, wanted } of due) {
        if (wanted) await queueMail(tx, unreadMessagesMail, user_id);
      }
    }),
});
