import { emailSchema } from '@tarima/contract';
import { z } from 'zod';
import type { ProviderEndpoints } from '../endpoints';
import type { ClientKeys } from '../offer';

/** Who signed in, by the provider's word. */
export interface Person {
  readonly subject: string;
  readonly alias: string | null;
  readonly email: string | null;
  /** Whether the provider vouches for the address. */
  readonly email_confirmed: boolean;
}

/** One trip to a provider. */
export interface Trip {
  readonly endpoints: ProviderEndpoints;
  readonly keys: ClientKeys;
  readonly redirect_uri: string;
  readonly code_verifier: string;
}

export interface Adapter {
  /** What the consent page needs beyond OAuth's usual parameters. */
  consentQuery(trip: Trip): Record<string, string>;
  /** The access token lives only within this call. */
  identify(trip: Trip, code: string): Promise<Person>;
}

const TIMEOUT_MS = 10_000;

export const tokenReply = z.object({ access_token: z.string() });
/** Ids are text: as numbers they are too long for JavaScript, which would round them. */
export const providerId = z.string().min(1).max(100);
export const offeredEmail = emailSchema.nullable().catch(null);

export function withQuery(address: string, query: Record<string, string>): URL {
  const url = new URL(address);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url;
}

export function bearer(token: string): RequestInit {
  return { headers: { Authorization: `Bearer ${token}` } };
}

/** Queries and replies hold secrets, so a failure names only the endpoint and the status. */
export async function ask<Reply extends z.ZodType>(
  address: string | URL,
  request: RequestInit,
  reply: Reply,
): Promise<z.output<Reply>> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const response = await fetch(address, { ...request, redirect: 'error', signal });
  const answer = reply.safeParse(await response.json().catch(() => null));
  if (response.ok && answer.success) return answer.data;

  const { host, pathname } = new URL(address);
  throw new Error(`${host}${pathname} gave no usable answer (status ${response.status})`);
}
