import type { User } from '@tarima/contract';

export function getUnconfirmedEmail({
  email,
  email_confirmed,
  pending_email,
}: User): string | null {
  return pending_email ?? (email_confirmed ? null : email);
}

export function hasPassword({ auth_providers }: User): boolean {
  return auth_providers.includes('email');
}
