import { id } from '@tarima/contract';
import { Not, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { UserRow } from '../accounts/user.entity';
import type { Context } from '../context';
import { defineJob, enqueue, type Job } from '../jobs/job';
import { renderLetter, type Letter } from './letter';

const payload = z.object({ user_id: id });
export type MailJob = Job<typeof payload>;

interface MailKind {
  readonly name: string;
  /** Where it goes: by default to the member's address, and only if that is confirmed. */
  readonly to?: (user: UserRow) => string | null;
  /** Runs at each attempt to send, in `user.language`. Null means there is nothing left to say. */
  write(context: Context, user: UserRow, address: string): Letter | null | Promise<Letter | null>;
}

const confirmedAddress = (user: UserRow): string | null => user.email_confirmed_at && user.email;

/**
 * A kind of mail, to list in its feature's `jobs`. The queue holds only whom it is for: address and
 * text are worked out when it leaves, so they are fresh after an outage and never lie in a table.
 */
export function defineMail({ name, to = confirmedAddress, write }: MailKind): MailJob {
  return defineJob({
    name,
    payload,
    async run(context, { user_id }) {
      const user = await context.db.findOneBy(UserRow, { id: user_id, status: Not('deleted') });
      const address = user && to(user);
      if (!address) return;
      const letter = await write(context, user, address);
      if (!letter) return;
      await context.mailer.send({ to: address, ...renderLetter(letter, user.language) });
    },
  });
}

/** Sends once `tx` commits. While a mail of this kind waits for this member, no second is added. */
export function queueMail(
  tx: EntityManager,
  mail: MailJob,
  userId: string,
  runAt?: Date,
): Promise<void> {
  return enqueue(tx, mail, { user_id: userId }, { key: `${mail.name}:${userId}`, runAt });
}
