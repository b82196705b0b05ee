const MINUTE = 60;
const HOUR = 3600;

/** How many calls fit in how many seconds. Set above real use: a class shares one address. */
export const rates = {
  sign_up: { calls: 200, seconds: HOUR },
  sign_in: { calls: 300, seconds: 15 * MINUTE },

  profile_write: { calls: 600, seconds: HOUR },

  upload: { calls: 2000, seconds: HOUR },

  post_write: { calls: 600, seconds: HOUR },

  reaction: { calls: 3000, seconds: HOUR },

  message: { calls: 600, seconds: MINUTE },

  report: { calls: 100, seconds: HOUR },
} as const satisfies Record<string, { calls: number; seconds: number }>;

export type RateName = keyof typeof rates;
