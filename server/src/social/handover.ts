import type { EntityManager } from 'typeorm';
import { hashToken } from '../accounts/tokens';
import { Refusal } from '../refusal';
import type { Person } from './adapters/adapter';
import { takeStep, unexpired, type Identity } from './steps';

/** The one-time code that the browser brought back, and the app's proof that it began the trip. */
export interface Handover {
  readonly code: string;
  readonly verifier: string;
}

/** Any app on a phone may catch a `tarima://` address, so the code alone opens nothing. */
export async function redeemHandover(
  db: EntityManager,
  { code, verifier }: Handover,
): Promise<{ identity: Identity; person: Person }> {
  const { provider, challenge, person } = unexpired(await takeStep(db, 'handover', code));
  if (hashToken(verifier).toString('hex') !== challenge) throw new Refusal('social_expired');
  return { identity: { provider, subject: person.subject, alias: person.alias }, person };
}
