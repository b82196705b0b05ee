import { randomInt } from 'node:crypto';
import { MAILED_CODE } from '@tarima/contract';
import dayjs from 'dayjs';
import { MoreThan, type EntityManager } from 'typeorm';
import type { Context } from '../context';
import { transaction } from '../database/transaction';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';
import { forgiveGuesses, spendGuess } from './guesses';
import { MailedCodeRow, type CodePurpose } from './mailed-code.entity';
import { keyedHash } from './tokens';
import type { UserRow } from './user.entity';
import { lockUser } from './users';

/** A code proves one address, for one account and one purpose. */
interface CodeScope {
  readonly user_id: string;
  readonly purpose: CodePurpose;
  readonly address: string;
}

function hashCode(settings: Settings, scope: CodeScope, code: string): Buffer {
  const { user_id, purpose, address } = scope;
  return keyedHash(settings.SECRET_KEY, `code ${user_id} ${purpose} ${address} ${code}`);
}

/** Makes a new code, which replaces the one before it. */
export async function issueCode(
  { db, settings }: Pick<Context, 'db' | 'settings'>,
  scope: CodeScope,
): Promise<string> {
  const { digits, minutes, tries } = MAILED_CODE;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const row: MailedCodeRow = {
    user_id: scope.user_id,
    purpose: scope.purpose,
    code_hash: hashCode(settings, scope, code),
    tries_left: tries,
    expires_at: dayjs().add(minutes, 'minute').toDate(),
  };
  await db.upsert(MailedCodeRow, row, ['user_id', 'purpose']);
  return code;
}

/** Uses up a right code and runs `work` on the locked account, in one transaction. */
export async function redeemCode<Result>(
  { db, limits, settings }: Context,
  scope: CodeScope,
  { code, source }: { code: string; source: string },
  work: (tx: EntityManager, user: UserRow) => Promise<Result>,
): Promise<Result> {
  const key = { user_id: scope.user_id, purpose: scope.purpose };
  const guesser = { email: scope.address, source };
  // Asking for code after code must not buy guess after guess.
  await spendGuess(limits, 'code', guesser);
  // The try is counted outside the transaction, which a wrong guess rolls back.
  const usable = { ...key, tries_left: MoreThan(0), expires_at: MoreThan(new Date()) };
  const counted = await db.decrement(MailedCodeRow, usable, 'tries_left', 1);

  const result = await transaction(db, async (tx) => {
    const user = await lockUser(tx, { id: scope.user_id });
    const code_hash = hashCode(settings, scope, code);
    const used = await tx.delete(MailedCodeRow, { ...key, code_hash });
    if (!user || !counted.affected || !used.affected) throw Refusal.ofField('code', 'wrong_code');
    return work(tx, user);
  });
  await forgiveGuesses(limits, 'code', guesser);
  return result;
}
