import { SOCIAL_PROVIDERS, type User } from '@tarima/contract';
import type { EntityManager } from 'typeorm';
import { IdentityRow } from './identity.entity';
import type { UserRow } from './user.entity';

export async function presentUser(db: EntityManager, user: UserRow): Promise<User> {
  const identities = await db.findBy(IdentityRow, { user_id: user.id });
  const linked = SOCIAL_PROVIDERS.filter((name) =>
    identities.some(({ provider }) => provider === name),
  );
  return {
    id: user.id,
    email: user.email,
    email_confirmed: user.email_confirmed_at !== null,
    pending_email: user.pending_email,
    auth_providers: user.password_hash ? ['email', ...linked] : linked,
    role: user.role,
    status: user.status,
    language: user.language,
    created_at: user.created_at.toISOString(),
  };
}
