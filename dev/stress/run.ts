// npm run stress -- [--seed <text>] [--rounds <count>]
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { MINUTE, SECOND } from '@domain/durations';
import { limits } from '@domain/limits';
import type { Plan } from '@domain/plan';

import { swipeOnBadNetwork } from './bad-network';
import { races } from './races';
import { seededRandom } from './random';
import { runRace, warmUp, type Race } from './run-race';

const ROUNDS_AT_ONCE = 3;
/** About as long as a call takes, so that either side of a race can come first. */
const MAX_DELAY_MS = 30;

type Outcome = Plan['status'] | 'wrong';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, rounds: { type: 'string', default: '500' } },
});
const { seed } = values;
const rounds = z.coerce.number('--rounds takes a number.').int().min(0).parse(values.rounds);

async function playRound(race: Race, round: number): Promise<Outcome> {
  const random = seededRandom(`${seed}/${race.name}/${round}`);
  try {
    return await runRace(race, () => random() * MAX_DELAY_MS);
  } catch (error) {
    console.error(`Round ${round} of "${race.name}":`, error);
    process.exitCode = 1;
    return 'wrong';
  }
}

async function playRace(race: Race, times: number): Promise<void> {
  const outcomes: Record<Outcome, number> = { matched: 0, open: 0, closed: 0, wrong: 0 };
  let started = 0;
  async function keepPlaying(): Promise<void> {
    while (started < times) outcomes[await playRound(race, ++started)] += 1;
  }
  await Promise.all(Array.from({ length: ROUNDS_AT_ONCE }, keepPlaying));

  const counts = Object.entries(outcomes).map(([outcome, count]) => `${count} ${outcome}`);
  console.log(`${race.name}: ${counts.join(', ')}`);
}

async function main(): Promise<void> {
  initializeApp();
  await warmUp(limits.members.max);

  const run = await swipeOnBadNetwork(seed);
  console.log(
    `${run.stored} swipes stored in order. Of ${run.calls} calls, ${run.lostRequests} lost the ` +
      `request and ${run.lostReplies} the reply. The app was restarted ${run.restarts} times.`,
  );

  for (const [index, race] of races.entries()) {
    await playRace(race, Math.ceil((rounds - index) / races.length));
  }
  console.log(`${rounds} rounds, seed ${seed}: ${process.exitCode ? 'some' : 'none'} wrong.`);
  await getFirestore().terminate();
}

function giveUp(): never {
  throw new Error('The stress run did not finish in time.');
}

void sleep(10 * MINUTE + rounds * 5 * SECOND, null, { ref: false }).then(giveUp);
void main();
