import type { Limits } from '../limits/limits';

type Secret = 'password' | 'code';

export interface Guesser {
  /** The address whose password or code is being tried. */
  readonly email: string;
  /** Where the tries come from: a network address, or a session. */
  readonly source: string;
}

/**
 * Each source has a small allowance for an address, so that one stranger cannot lock its owner
 * out, and all sources together have a larger one, so that many cannot guess for long.
 */
export async function spendGuess(
  limits: Limits,
  secret: Secret,
  { email, source }: Guesser,
): Promise<void> {
  await limits.spend(`${secret}_guess`, `${email} ${source}`);
  await limits.spend(`${secret}_guess_anywhere`, email);
}

export async function forgiveGuesses(
  limits: Limits,
  secret: Secret,
  { email, source }: Guesser,
): Promise<void> {
  await limits.reset(`${secret}_guess`, `${email} ${source}`);
  await limits.reset(`${secret}_guess_anywhere`, email);
}
