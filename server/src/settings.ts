import { appPlatformSchema } from '@tarima/contract';
import { z } from 'zod';
import { SetupError } from './setup-error';

const whole = z.coerce.number().int().min(0);
const platforms = z
  .string()
  .transform((list) => list.split(',').map((name) => name.trim().toLowerCase()))
  .pipe(z.array(appPlatformSchema))
  .default(appPlatformSchema.options);

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: whole.min(2).default(10),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  SECRET_KEY: z.string().min(32, 'use at least 32 random characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@', 'give an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole.max(65535).default(3000),
  TRUST_PROXY: whole.default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  /** Where the web app runs, if not under `/app` of `PUBLIC_URL`. */
  WEB_APP_URL: z.url({ protocol: /^https?$/ }).optional(),
  SUPPORT_EMAIL: z.email().optional(),
  /** Street tiles for the browser's map, such as `https://tiles.example.org/{z}/{x}/{y}.png`. */
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/(\{s\}\.)?[\w.:-]+\/.*\{z\}/, 'give an address with {z}, {x} and {y}')
    .optional(),
  MAP_TILE_ATTRIBUTION: z.string().default('© OpenStreetMap contributors'),

  FACEBOOK_CLIENT_ID: z.string().optional(),
  FACEBOOK_CLIENT_SECRET: z.string().optional(),
  FACEBOOK_PLATFORMS: platforms,
  TWITTER_CLIENT_ID: z.string().optional(),
  TWITTER_CLIENT_SECRET: z.string().optional(),
  TWITTER_PLATFORMS: platforms,
  INSTAGRAM_CLIENT_ID: z.string().optional(),
  INSTAGRAM_CLIENT_SECRET: z.string().optional(),
  INSTAGRAM_PLATFORMS: platforms,

  MEDIA_DIR: z.string(),
  /** Keeps files in an S3-compatible bucket. `MEDIA_DIR` then holds only uploads in progress. */
  S3_URL: z
    .url()
    .regex(
      /^https?:\/\/[^:/]+:[^@/]+@[^/]+\/[\w.-]+\/?(\?|$)/,
      'give https://ACCESS_KEY:SECRET@host/bucket, with the secret percent-encoded',
    )
    .optional(),
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = settingsSchema.safeParse(Object.fromEntries(given), {
    error: (issue) => (issue.input === undefined ? 'missing' : undefined),
  });
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => `${path.join('.')} (${message})`);
  throw new SetupError(`Set these in the environment or in .env: ${faults.join(', ')}`);
}

/** The web app's address, with no slash at its end. */
export function webAppUrl(settings: Settings): string {
  return settings.WEB_APP_URL?.replace(/\/$/, '') ?? `${settings.PUBLIC_URL}/app`;
}

/** Where members can write to: `SUPPORT_EMAIL`, or else the address that our mail comes from. */
export function supportAddress({ SUPPORT_EMAIL, MAIL_FROM }: Settings): string {
  return SUPPORT_EMAIL ?? /<(.+)>/.exec(MAIL_FROM)?.[1] ?? MAIL_FROM;
}
