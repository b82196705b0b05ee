import { join } from 'node:path';
import { createLog, type Log } from './log';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import type { Settings } from './settings';
import { socialEndpoints, type SocialEndpoints } from './social/endpoints';
import { createDiskStorage } from './storage/disk';
import { createS3Storage } from './storage/s3';
import type { Storage } from './storage/storage';

/** The server's ways out to the world. An entry point hands them in. */
export interface Ports {
  readonly log: Log;
  readonly mailer: Mailer;
  readonly socialEndpoints: SocialEndpoints;
  readonly storage: Storage;
}

export function createPorts(settings: Settings): Ports {
  return {
    log: createLog(settings),
    mailer: createSmtpMailer(settings),
    socialEndpoints,
    storage: settings.S3_URL
      ? createS3Storage(settings.S3_URL)
      : createDiskStorage(join(settings.MEDIA_DIR, 'files')),
  };
}
