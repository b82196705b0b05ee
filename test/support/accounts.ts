import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { codeIn } from '../../dev/inbox/message';

export const PASSWORD = 'una guitarra azul';
export const newEmail = () => `${randomUUID()}@example.org`;

/** The mail that an address has had, once everything that is due has left the queue. */
export async function mailsTo(server, address) {
  const due = `SELECT 1 FROM graphile_worker.jobs WHERE task_identifier LIKE 'mail%' AND run_at <= now()`;
  await expect.poll(() => server.db.query(due), { interval: 10 }).toEqual([]);
  return server.mails.filter(({ to }) => to === address);
}

export async function latestCode(server, address) {
  const mails = await mailsTo(server, address);
  return mails.map(({ text }) => codeIn(text)).findLast(Boolean);
}

/** A client for the answer of any route that signs in. */
export function signedIn(server, { token, user }) {
  return { ...server.client(token), token, user };
}

/** An account made as the app makes it, with `PASSWORD`. */
export async function registered(server, { confirmed = false, ...fields } = {}) {
  const body = { email: newEmail(), password: PASSWORD, ...fields };
  const account = signedIn(server, await server.guest.register({ body }));
  const { email } = account.user;
  if (confirmed) await account.confirmEmail({ body: { code: await latestCode(server, email) } });
  return { ...account, email };
}

export async function resetPassword(server, email, password) {
  await server.guest.requestReset({ body: { email } });
  const code = await latestCode(server, email);
  return signedIn(server, await server.guest.confirmReset({ body: { email, code, password } }));
}
