import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../dev/free-port';
import { startInbox } from '../../../dev/inbox/inbox';
import { UserRow } from '../../../server/src/accounts/user.entity';
import { renderLetter } from '../../../server/src/mail/letter';
import { registered } from '../../support/accounts';
import { everythingStored } from '../../support/everything-stored';
import { testServer } from '../../support/server';

const smtpPort = await freePort();
const server = await testServer({ env: { SMTP_URL: `smtp://127.0.0.1:${smtpPort}` } });

/** Until a test calls this, the mail server is down. */
async function openInbox() {
  const inbox = await startInbox({ smtpPort });
  onTestFinished(() => inbox.stop());
  return inbox;
}

async function arrival(inbox, to) {
  const list = async () => (await fetch(`${inbox.url}/messages?to=${to}`)).json();
  await expect.poll(list).toHaveLength(1);
  return (await list())[0];
}

const jobsOf = ({ user }) =>
  server.db.query('SELECT last_error FROM graphile_worker.jobs WHERE key LIKE $1', [`%${user.id}`]);
const failedOnce = (account) =>
  expect
    .poll(() => jobsOf(account))
    .toEqual([{ last_error: expect.stringContaining('ECONNREFUSED') }]);

test('a code arrives over SMTP in the language of the account, and is written nowhere', async () => {
  const inbox = await openInbox();
  const { email } = await registered(server, { language: 'es' });
  const { from, subject, code, html } = await arrival(inbox, email);

  expect(from).toContain('hello@tarima.example');
  expect(subject).toBe('Confirma tu dirección de correo');
  expect(html).toContain(`>${code}<`);
  expect(await (await fetch(inbox.url)).text()).toContain(`<code>${code}</code>`);
  const written = (await everythingStored(server)) + JSON.stringify(server.logs);
  expect(written).not.toMatch(new RegExp(`["n>]${code}\\b`));
});

test('an outage blocks no sign-up, and the code is good when it arrives an hour late', async () => {
  const account = await registered(server);
  await failedOnce(account);
  await server.db.query(`UPDATE mailed_codes SET expires_at = expires_at - interval '1 hour'`);

  const { code } = await arrival(await openInbox(), account.email);
  expect((await account.confirmEmail({ body: { code } })).email_confirmed).toBe(true);
  expect(JSON.stringify(server.logs)).not.toContain(account.email);
});

test('waiting mail keeps no trace of a deleted account, and is dropped', async () => {
  const account = await registered(server);
  await failedOnce(account);
  await server.db.update(UserRow, account.user.id, { status: 'deleted', email: null });

  expect(await everythingStored(server)).not.toContain(account.email);
  await expect.poll(() => jobsOf(account)).toEqual([]);
});

test("a mail server's refusal, which quotes the address, is kept and logged without it", async () => {
  const refuser = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(new Error(`<${address}>: no such mailbox`)),
  });
  await once(refuser.listen(smtpPort, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((closed) => refuser.close(closed)));

  const account = await registered(server);
  await expect
    .poll(() => jobsOf(account))
    .toEqual([{ last_error: expect.stringContaining('550') }]);
  expect(JSON.stringify([await jobsOf(account), server.logs])).not.toContain(account.email);
});

test('what members wrote stays text in a mail', () => {
  const name = '<img src=x onerror=alert(1)> & "Co"';
  const button = { label: name, url: 'https://tarima.example/"><img>' };
  const { html, text } = renderLetter(
    { subject: name, paragraphs: [name], button, note: name },
    'en',
  );
  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=x onerror=alert(1)&gt; &amp; &quot;Co&quot;');
  expect(text).toContain(name);
});
