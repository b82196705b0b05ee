import { createLog, type Log } from './log';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** The server's ways out to the world. An entry point hands them in. */
export interface Ports {
  readonly log: Log;
  readonly mailer: Mailer;
}

export function createPorts(settings: Settings): Ports {
  return {
    log: createLog(settings),
    mailer: createSmtpMailer(settings),
  };
}
