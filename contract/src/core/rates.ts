const MINUTE = 60;
const HOUR = 3600;

/** How many calls fit in how many seconds. Set above real use: a class shares one address. */
export const rates = {
  sign_up: { calls: 200, seconds: HOUR },
  sign_in: { calls: 300, seconds: 15 * MINUTE },
  social_sign_in: { calls: 600, seconds: 15 * MINUTE },
  provider_callback: { calls: 600, seconds: MINUTE },
  account_write: { calls: 120, seconds: HOUR },
  account_export: { calls: 10, seconds: HOUR },
  email_change: { calls: 10, seconds: 24 * HOUR },
  // Counted for each e-mail address: guesses from one source, and from all sources together.
  password_guess: { calls: 10, seconds: 15 * MINUTE },
  password_guess_anywhere: { calls: 100, seconds: HOUR },
  code_guess: { calls: 15, seconds: 24 * HOUR },
  code_guess_anywhere: { calls: 45, seconds: 24 * HOUR },
  code_mail: { calls: 6, seconds: HOUR },

  profile_write: { calls: 600, seconds: HOUR },

  upload: { calls: 2000, seconds: HOUR },

  post_write: { calls: 600, seconds: HOUR },
  verdict: { calls: 6000, seconds: HOUR },

  reaction: { calls: 3000, seconds: HOUR },

  socket_connection: { calls: 300, seconds: MINUTE },
  conversation: { calls: 300, seconds: HOUR },
  message: { calls: 1200, seconds: MINUTE },
  reading: { calls: 1200, seconds: MINUTE },
  block: { calls: 300, seconds: HOUR },

  report: { calls: 100, seconds: HOUR },
  ticket: { calls: 20, seconds: HOUR },
} as const satisfies Record<string, { calls: number; seconds: number }>;

export type RateName = keyof typeof rates;
