import { emailSchema } from '@tarima/contract';
import { z } from 'zod';
import { runCommand } from './command';
import { withClient } from './database/connect';
import { DEVELOPMENT_DATABASE_URL } from './database/development-mark';
import { SetupError } from './setup-error';

const ROLES = { grant: 'admin', revoke: 'member' } as const;
const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

await runCommand(async () => {
  const given = argumentsSchema.safeParse(process.argv.slice(2));
  if (!given.success) throw new SetupError('Usage: npm run admin -- grant|revoke EMAIL');
  const databaseUrl = process.env.DATABASE_URL || DEVELOPMENT_DATABASE_URL;

  const [action, email] = given.data;
  const { rows } = await withClient(databaseUrl, (client) =>
    client.query<{ email_confirmed_at: Date | null }>(
      'UPDATE users SET role = $1 WHERE email = $2 RETURNING email_confirmed_at',
      [ROLES[action], email],
    ),
  );
  const [user] = rows;
  if (!user) throw new SetupError(`No account has the address ${email}. Sign up in the app first.`);

  console.log(`${email} is ${action === 'grant' ? 'now' : 'no longer'} an administrator.`);
  if (action === 'grant' && !user.email_confirmed_at) {
    console.log('The address is not confirmed yet: make sure that its owner made this account.');
  }
});
