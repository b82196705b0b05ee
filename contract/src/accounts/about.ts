import { z } from 'zod';
import { SOCIAL_PROVIDERS } from './user';

export const appPlatformSchema = z.enum(['ios', 'android', 'web']);
export type AppPlatform = z.infer<typeof appPlatformSchema>;

/** What the operator has set up, which the app needs before anyone signs in. */
export const aboutSchema = z
  .object({
    support_email: z.string(),
    social_providers: z.array(z.enum(SOCIAL_PROVIDERS)),
    /** Street tiles for the browser's map. The attribution is plain text. */
    map_tiles: z.object({ url: z.string(), attribution: z.string() }).nullable(),
  })
  .meta({ id: 'About' });
export type About = z.infer<typeof aboutSchema>;
