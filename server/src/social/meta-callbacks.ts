import { randomBytes } from 'node:crypto';
import { fillPath, metaRoutes, type ParsedInput, type RouteOutput } from '@tarima/contract';
import { z } from 'zod';
import { IdentityRow } from '../accounts/identity.entity';
import { closeSessions } from '../accounts/sessions';
import { isSameHash, keyedHash } from '../accounts/tokens';
import { lockUser } from '../accounts/users';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { found, Refusal } from '../refusal';
import type { Settings } from '../settings';
import { providerId } from './adapters/adapter';
import { keysOf } from './offer';

type MetaCall = ParsedInput<typeof metaRoutes.deauthorizeProvider>;

const payloadSchema = z.object({
  algorithm: z.string().toUpperCase().pipe(z.literal('HMAC-SHA256')),
  user_id: providerId,
});

/** Reads Meta's `signature.payload`, whose signature covers the payload while it is still encoded. */
function readSignedUserId(signedRequest: string, appSecret: string): string {
  const [signature = '', payload = ''] = signedRequest.split('.');
  if (!isSameHash(Buffer.from(signature, 'base64url'), keyedHash(appSecret, payload))) {
    throw new Refusal('forbidden');
  }
  try {
    return payloadSchema.parse(JSON.parse(Buffer.from(payload, 'base64url').toString())).user_id;
  } catch {
    throw new Refusal('malformed');
  }
}

function namedIdentity(
  { db, settings }: Context,
  { params, body }: MetaCall,
): Promise<IdentityRow | null> {
  const { provider } = params;
  const id = readSignedUserId(body.signed_request, found(keysOf(settings, provider)).client_secret);
  return db.findOneBy(IdentityRow, [
    { provider, subject: id },
    { provider, alias: id },
  ]);
}

/**
 * Unlinks the provider. Where that would lock the member out for good, their devices are signed
 * out instead, and allowing Tarima again at the provider lets them back in.
 */
export async function deauthorize(context: Context, call: MetaCall): Promise<void> {
  const identity = await namedIdentity(context, call);
  if (!identity) return;

  const { user_id, provider, subject } = identity;
  await transaction(context.db, async (tx) => {
    const user = await lockUser(tx, { id: user_id });
    const hasAnotherWayIn = user?.email || (await tx.countBy(IdentityRow, { user_id })) > 1;
    if (hasAnotherWayIn) await tx.delete(IdentityRow, { provider, subject });
    else await closeSessions(tx, context.live, { user_id });
  });
}

const NONCE_LENGTH = 12;

/** A deletion is done before its code is given out, so a signed code needs no record behind it. */
function confirmationCode({ SECRET_KEY }: Settings, provider: string, nonce: string): string {
  return nonce + keyedHash(SECRET_KEY, `deletion ${provider} ${nonce}`).toString('hex', 0, 6);
}

export function isConfirmationCode(settings: Settings, provider: string, code: string): boolean {
  return code === confirmationCode(settings, provider, code.slice(0, NONCE_LENGTH));
}

export async function deleteProviderData(
  context: Context,
  call: MetaCall,
): Promise<RouteOutput<typeof metaRoutes.deleteProviderData>> {
  const { db, settings } = context;
  const { provider } = call.params;
  const identity = await namedIdentity(context, call);
  if (identity) await db.delete(IdentityRow, { provider, subject: identity.subject });

  const code = confirmationCode(settings, provider, randomBytes(NONCE_LENGTH / 2).toString('hex'));
  const statusPath = fillPath(metaRoutes.getProviderDeletion.path, { provider, code });
  return { url: `${settings.PUBLIC_URL}${statusPath}`, confirmation_code: code };
}
