import type { Transaction } from 'firebase-admin/firestore';

import { hoursStatusAt } from '@domain/hours';
import type { Place } from '@domain/place';
import { wallTimeOf, type Plan } from '@domain/plan';
import type { WallTime } from '@domain/wall-time';
import { wallTimeAt } from '@domain/zone';

import { requireAllowance } from '../allowance';
import { callable, WITH_PLACES, type Callable } from '../callable';
import type { Context } from '../context';
import { docs, transact, updateExisting } from '../database';
import { zoneFrom } from '../places/zone-offsets';
import { refusal } from '../refusal';
import { readAsOrganizer, readDeck, requireOpen } from './access';
import { listMatchUntil, requireInstant } from './schedule';

type Move = {
  changes: Pick<Plan, 'area' | 'scheduledAt' | 'listedUntil' | 'matchedPlace'>;
  /** The deck, with its hours for the week of `wallTime`. */
  places: Place[];
  wallTime: WallTime;
};

async function workOutMove(
  tx: Transaction,
  context: Context,
  plan: Plan,
  scheduledFor: WallTime | null,
): Promise<Move> {
  const now = context.now();
  if (plan.listedUntil <= now) throw refusal('plan-ended');

  const zone = zoneFrom(plan.area.zone.name, now);
  const scheduledAt = requireInstant(zone, scheduledFor, now);
  const wallTime = wallTimeAt(zone, scheduledAt ?? now);
  const places = await context.catalog.withHoursFor((await readDeck(tx, plan)).places, wallTime);

  const changes = {
    area: { ...plan.area, zone },
    scheduledAt,
    listedUntil: plan.status === 'open' ? plan.listedUntil : listMatchUntil(scheduledAt, now),
    matchedPlace: places.find(({ id }) => id === plan.matchedPlaceId) ?? null,
  };
  return { changes, places, wallTime };
}

async function rename(tx: Transaction, plan: Plan, title: string): Promise<void> {
  requireOpen(plan);
  const invites = plan.invitedIds.map((userId) => docs.invite(plan.id, userId));
  await updateExisting(tx, invites, () => ({ planTitle: title }));
  tx.update(docs.plan(plan.id), { title });
}

export function updatePlan(context: Context): Callable {
  return callable(
    'updatePlan',
    ({ planId, title, scheduledFor }, caller) =>
      transact(async (tx) => {
        const plan = await readAsOrganizer(tx, planId, caller.id);
        // A form may send back the time that the plan has already, even one that has passed.
        const moves = scheduledFor !== undefined && scheduledFor !== wallTimeOf(plan);
        const move = moves ? await workOutMove(tx, context, plan, scheduledFor) : null;
        const allowance = moves
          ? await requireAllowance(tx, {
              rate: 'dateChanges',
              holderId: caller.id,
              now: context.now(),
            })
          : null;

        if (title !== undefined && title !== plan.title) await rename(tx, plan, title);
        allowance?.spend();
        if (move) {
          tx.update(docs.plan(planId), move.changes);
          tx.update(docs.deck(planId), { places: move.places });
        }
        return null;
      }),
    WITH_PLACES,
  );
}

export function previewNewTime(context: Context): Callable {
  return callable(
    'previewNewTime',
    ({ planId, scheduledFor }, caller) =>
      transact(async (tx) => {
        const plan = await readAsOrganizer(tx, planId, caller.id);
        const { changes, places, wallTime } = await workOutMove(tx, context, plan, scheduledFor);
        const atStake = changes.matchedPlace ? [changes.matchedPlace] : places;
        const closed = atStake.filter(
          ({ hours }) => hoursStatusAt(hours, wallTime).state === 'closed',
        );
        return { closed: closed.length };
      }),
    WITH_PLACES,
  );
}
