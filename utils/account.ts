import type { User } from '@tarima/contract';

export function addressToConfirm({ email, email_confirmed, pending_email }: User): string | null {
  return pending_email ?? (email_confirmed ? null : email);
}
