import type { Transaction } from 'firebase-admin/firestore';

import { rates } from '@domain/limits';
import type { RefusalReason } from '@domain/refusals';

import { docs, read } from './database';
import { refusal } from './refusal';

type RateName = keyof typeof rates;

const refusals: Record<RateName, RefusalReason> = {
  wrongPlanCodes: 'too-many-wrong-codes',
  wrongFriendCodes: 'too-many-wrong-codes',
  friendRequests: 'too-many-requests',
  invites: 'too-many-invites',
  newPlans: 'too-many-plans',
  dateChanges: 'too-many-date-changes',
  reminders: 'reminded-recently',
};

type Request = {
  rate: RateName;
  /** The plan for reminders, and the caller for the rest. */
  holderId: string;
  now: number;
  uses?: number;
};

/**
 * Refuses when the uses would pass the rate. They count only once `spend` is called, which lets a
 * transaction finish its reads first.
 */
export async function requireAllowance(
  tx: Transaction,
  { rate, holderId, now, uses = 1 }: Request,
): Promise<{ spend: () => void }> {
  const ref =
    rate === 'reminders' ? docs.planCounter(holderId, rate) : docs.userCounter(holderId, rate);
  const [counter] = await read(tx, ref);
  const recent = (counter?.times ?? []).filter((time) => time > now - rates[rate].window);
  if (recent.length + uses > rates[rate].count) throw refusal(refusals[rate]);

  const times = [...recent, ...Array<number>(uses).fill(now)];
  return { spend: () => tx.set(ref, { times }) };
}
