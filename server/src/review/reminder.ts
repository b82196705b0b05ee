import { CONCERT_SOON_HOURS, type Language } from '@tarima/contract';
import dayjs from 'dayjs';
import { z } from 'zod';
import { UserRow } from '../accounts/user.entity';
import { defineJob } from '../jobs/job';
import type { Letter } from '../mail/letter';
import { defineMail, queueMail } from '../mail/queue';
import { webAppUrl } from '../settings';
import { transaction } from '../database/transaction';
import { summariseQueue } from './queue';

interface Backlog {
  readonly posts: number;
  readonly hours: number;
  readonly concerts: number;
  readonly url: string;
}

const LETTERS: Record<Language, (backlog: Backlog) => Letter> = {
  en: ({ posts, hours, concerts, url }) => ({
    subject: posts === 1 ? '1 post is waiting for review' : `${posts} posts are waiting for review`,
    paragraphs: [
      `Longest wait: ${hours} h.`,
      `Concerts that start within ${CONCERT_SOON_HOURS} hours: ${concerts}.`,
    ],
    button: { label: 'Open the queue', url },
    note: 'Administrators get this e-mail once a day while posts are waiting.',
  }),
  es: ({ posts, hours, concerts, url }) => ({
    subject:
      posts === 1 ? '1 publicación espera revisión' : `${posts} publicaciones esperan revisión`,
    paragraphs: [
      `Espera más larga: ${hours} h.`,
      `Conciertos que empiezan en menos de ${CONCERT_SOON_HOURS} horas: ${concerts}.`,
    ],
    button: { label: 'Abrir la cola', url },
    note: 'Quienes administran Tarima reciben este correo una vez al día mientras haya publicaciones pendientes.',
  }),
};

export const reminderMail = defineMail({
  name: 'mail_review_reminder',
  async write(context, user) {
    const { count, oldest_at, concerts_soon } = await summariseQueue(context);
    if (count === 0 || user.role !== 'admin') return null;
    return LETTERS[user.language]({
      posts: count,
      hours: dayjs().diff(oldest_at, 'hour'),
      concerts: concerts_soon,
      url: `${webAppUrl(context.settings)}/admin/queue`,
    });
  },
});

export const remindAdmins = defineJob({
  name: 'remind_admins',
  payload: z.unknown(),
  schedule: '0 7 * * *',
  run: ({ db }) =>
    transaction(db, async (tx) => {
      const admins = await tx.findBy(UserRow, { role: 'admin', status: 'active' });
      for (const { id } of admins) await queueMail(tx, reminderMail, id);
    }),
});
