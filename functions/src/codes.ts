import type { Transaction } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

import { CODE_ALPHABET, codeLengths, type CodeKind } from '@domain/codes';

import { requireProfile } from './accounts/require-profile';
import { requireAllowance } from './allowance';
import { docs, read, transact } from './database';
import { shutOutOf } from './plans/membership';
import { refusal } from './refusal';

/** The caller reserves it by creating `docs.code(code)` in the same transaction. */
export async function unusedCode(tx: Transaction, kind: CodeKind): Promise<string> {
  const code = Array.from({ length: codeLengths[kind] }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
  const [taken] = await read(tx, docs.code(code));
  return taken ? unusedCode(tx, kind) : code;
}

type Guess = { kind: CodeKind; code: string; userId: string; now: number };

async function isBlocked(
  tx: Transaction,
  { kind, userId }: Guess,
  targetId: string,
): Promise<boolean> {
  if (kind === 'friend') {
    const [block] = await read(tx, docs.block(targetId, userId));
    return block !== undefined;
  }
  const [plan] = await read(tx, docs.plan(targetId));
  return plan !== undefined && (await shutOutOf(tx, plan, [userId])).length > 0;
}

/** To someone they have blocked, a person's code and their plans' codes are like any wrong one. */
async function targetOf(tx: Transaction, guess: Guess): Promise<string | null> {
  const [reservation] = await read(tx, docs.code(guess.code));
  if (!reservation || (await isBlocked(tx, guess, reservation.targetId))) return null;
  return reservation.targetId;
}

/** The id of the plan or person behind a code. A wrong code counts against whoever tried it. */
export async function lookUpCode(guess: Guess): Promise<string> {
  const { kind, userId, now } = guess;
  const rate = kind === 'plan' ? 'wrongPlanCodes' : 'wrongFriendCodes';

  const targetId = await transact(async (tx) => {
    await requireProfile(tx, userId);
    const allowance = await requireAllowance(tx, { rate, holderId: userId, now });
    const found = await targetOf(tx, guess);
    if (found === null) allowance.spend();
    return found;
  });
  // Refusing inside the transaction would roll the count back.
  if (targetId === null) throw refusal('code-not-found');
  return targetId;
}
