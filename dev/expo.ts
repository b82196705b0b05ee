import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '../server/src/setup-error';
import { OFFLINE_EXPO, startTool } from './tools';

interface ExpoOptions {
  readonly port: number;
  readonly apiUrl: string;
  /** This computer's address for a phone. Without it, Expo listens on loopback alone. */
  readonly lanHost?: string;
}

interface RunningExpo {
  readonly ended: Promise<unknown>;
  ready(): Promise<void>;
  stop(): Promise<void>;
}

export function startExpo({ port, apiUrl, lanHost }: ExpoOptions): RunningExpo {
  const expo = startTool('expo', ['start', `--port=${port}`, lanHost ? '--lan' : '--localhost'], {
    ...OFFLINE_EXPO,
    EXPO_PUBLIC_API_URL: apiUrl,
    // In a development bundle, an address in .env would win over the one given here.
    EXPO_NO_DOTENV: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
    WEB_BASE_PATH: undefined,
  });
  const ended = once(expo, 'exit');
  const answers = (): Promise<boolean> =>
    fetch(`http://localhost:${port}/status`).then(
      ({ ok }) => ok,
      () => false,
    );

  return {
    ended,
    async ready() {
      while (!(await answers())) {
        if (expo.exitCode !== null) throw new SetupError('Expo did not start.');
        await sleep(250);
      }
    },
    async stop() {
      expo.kill();
      await ended;
    },
  };
}
