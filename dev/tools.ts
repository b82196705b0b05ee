import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { SetupError } from '../server/src/setup-error';

/** Keeps Expo's commands off the network: no account, telemetry, version check or download. */
export const OFFLINE_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Starts a program in this terminal. Under `npm run`, those of node_modules are on the path. */
export function startTool(name: string, args: string[], env: NodeJS.ProcessEnv = {}): ChildProcess {
  return spawn(name, args, { stdio: 'inherit', env: { ...process.env, ...env } });
}

export async function runTool(
  name: string,
  args: string[],
  env?: NodeJS.ProcessEnv,
): Promise<void> {
  const [exitCode] = await once(startTool(name, args, env), 'exit');
  if (exitCode !== 0) throw new SetupError(`Failed: ${[name, ...args].join(' ')}`);
}
