import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { SetupError } from '../setup-error';

export async function runPostgresTool(
  program: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  args: readonly string[],
): Promise<void> {
  // Other users of the machine can read a process's arguments, but not its environment.
  const url = new URL(databaseUrl);
  const PGPASSWORD = decodeURIComponent(url.password) || process.env.PGPASSWORD;
  url.password = '';

  const child = spawn(program, [`--dbname=${url.href}`, ...args], {
    env: { ...process.env, PGPASSWORD },
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit').catch((cause: Error) => {
    throw new SetupError(`Cannot run ${program}: put PostgreSQL's programs on PATH.`, { cause });
  });
  if (exitCode !== 0) throw new SetupError(`${program} failed with exit code ${exitCode}.`);
}
