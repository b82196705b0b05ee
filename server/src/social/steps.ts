import type { SocialProvider } from '@tarima/contract';
import dayjs from 'dayjs';
import { LessThan, MoreThan, type EntityManager } from 'typeorm';
import { z } from 'zod';
import type { IdentityRow } from '../accounts/identity.entity';
import { createToken, hashToken } from '../accounts/tokens';
import { defineJob } from '../jobs/job';
import { Refusal } from '../refusal';
import type { Person } from './adapters/adapter';
import { SocialStepRow } from './step.entity';

export type Identity = Pick<IdentityRow, 'provider' | 'subject' | 'alias'>;

interface Facts {
  /** The browser is at the provider. The secret is OAuth's `state`. */
  consent: {
    provider: SocialProvider;
    challenge: string;
    return_url: string;
    code_verifier: string;
  };
  /** The browser is on its way back to the app. The secret is the one-time code. */
  handover: { provider: SocialProvider; challenge: string; person: Person };
  /** The person has yet to prove that the matching account is theirs. */
  link: { identity: Identity; user_id: string };
  /** The person has yet to agree to an account with no address. */
  sign_up: { identity: Identity };
}
type Step = keyof Facts;

const MINUTES: Record<Step, number> = { consent: 15, handover: 1, link: 30, sign_up: 30 };

/** The step's name is part of the hash, so a secret opens no step but its own. */
const keyOf = (step: Step, secret: string): Pick<SocialStepRow, 'secret_hash'> => ({
  secret_hash: hashToken(`${step} ${secret}`),
});

export async function beginStep<S extends Step>(
  db: EntityManager,
  step: S,
  facts: Facts[S],
): Promise<string> {
  const secret = createToken();
  const expires_at = dayjs().add(MINUTES[step], 'minute').toDate();
  await db.insert(SocialStepRow, { ...keyOf(step, secret), facts, expires_at });
  return secret;
}

export async function readStep<S extends Step>(
  db: EntityManager,
  step: S,
  secret: string,
): Promise<Facts[S] | null> {
  const current = { ...keyOf(step, secret), expires_at: MoreThan(new Date()) };
  const row = await db.findOneBy(SocialStepRow, current);
  return row && (row.facts as Facts[S]);
}

/** Of several callers with the same secret, one gets the facts. */
export async function takeStep<S extends Step>(
  db: EntityManager,
  step: S,
  secret: string,
): Promise<Facts[S] | null> {
  const facts = await readStep(db, step, secret);
  const { affected } = await db.delete(SocialStepRow, keyOf(step, secret));
  return affected ? facts : null;
}

export function unexpired<Value>(value: Value | null): Value {
  if (value === null) throw new Refusal('social_expired');
  return value;
}

export const sweepSteps = defineJob({
  name: 'sweep_social_steps',
  payload: z.unknown(),
  schedule: '*/10 * * * *',
  async run({ db }) {
    await db.delete(SocialStepRow, { expires_at: LessThan(new Date()) });
  },
});
