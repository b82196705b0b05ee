import { hash } from 'node:crypto';
import { createToken } from '../../server/src/accounts/tokens';

/** What someone allowed on a consent page. */
export interface Grant {
  readonly name: string;
  readonly email: string | undefined;
  readonly scopes: readonly string[];
  readonly redirect_uri: string;
  readonly code_challenge: string | undefined;
}

export function scopesOf(scope = ''): string[] {
  return scope.split(/[ ,]/).filter(Boolean);
}

/** The same name is the same person. Like the real ids, these are too long for a number. */
export function idOf({ name }: Grant, kind: string): string {
  const digest = hash('sha256', `${kind} ${name.toLowerCase()}`, 'buffer');
  return String(10n ** 17n + (digest.readBigUInt64BE() % 10n ** 17n));
}

export function usernameOf({ name }: Grant): string {
  return name.toLowerCase().replace(/\W+/g, '_');
}

/** The codes and access tokens that one provider has given out. */
export class Grants {
  private readonly byCode = new Map<string, { grant: Grant; expiresAt: number }>();
  private readonly byToken = new Map<string, Grant>();

  issueCode(grant: Grant, seconds: number): string {
    const code = createToken();
    this.byCode.set(code, { grant, expiresAt: Date.now() + seconds * 1000 });
    return code;
  }

  /** A code works once, in time, and with the address that it was sent to. */
  redeemCode(code = '', redirectUri = ''): Grant | null {
    const issued = this.byCode.get(code);
    this.byCode.delete(code);
    if (!issued || issued.expiresAt < Date.now()) return null;
    return issued.grant.redirect_uri === redirectUri ? issued.grant : null;
  }

  issueToken(grant: Grant): string {
    const token = `provider-token-${createToken()}`;
    this.byToken.set(`Bearer ${token}`, grant);
    return token;
  }

  ofBearer(authorization = ''): Grant | undefined {
    return this.byToken.get(authorization);
  }
}
