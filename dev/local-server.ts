import { createPorts } from '../server/src/ports';
import { startServer, type RunningServer } from '../server/src/server';
import { readSettings } from '../server/src/settings';
import { freePort } from './free-port';
import { startInbox } from './inbox/inbox';
import type { ListenOptions } from './listen';
import { startProviders } from './providers/providers';

/** Ports are preferences: one that is taken gives way to a free one. */
interface LocalOptions extends ListenOptions {
  readonly databaseUrl: string;
  readonly mediaDir: string;
  readonly inboxPort?: number;
  /** Further settings. Those that would reach a real service are ignored. */
  readonly env?: NodeJS.ProcessEnv;
}

export interface LocalServer extends RunningServer {
  readonly url: string;
  readonly inboxUrl: string;
}

/** The real server, with the local inbox and the local sign-in providers handed in. */
export async function startLocalServer(options: LocalOptions): Promise<LocalServer> {
  const { host = '127.0.0.1' } = options;
  const inbox = await startInbox({ port: await freePort(options.inboxPort) });
  const port = await freePort(options.port, host);
  const url = `http://${host}:${port}`;
  const providers = await startProviders({ publicUrl: url, host });

  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...options.env,
    ...providers.env,
    DATABASE_URL: options.databaseUrl,
    MEDIA_DIR: options.mediaDir,
    S3_URL: undefined,
    HOST: host,
    PORT: String(port),
    PUBLIC_URL: url,
    SECRET_KEY: 'a key for development that guards nothing real',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Tarima <hello@tarima.example>',
  });
  const server = await startServer(settings, {
    ...createPorts(settings),
    socialEndpoints: providers.endpoints,
  });

  return {
    url,
    inboxUrl: inbox.url,
    context: server.context,
    async stop() {
      await server.stop();
      await Promise.all([inbox.stop(), providers.stop()]);
    },
  };
}
