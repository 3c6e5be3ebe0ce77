// Random histories run on the server and on a plain model of the rule, which must always agree.
import * as fc from 'fast-check';

import { join, operation, send } from '../../dev/emulators/planning';
import { serverInProcess } from '../support/in-process';
import { refusalOf } from '../support/refusals';
import { CARDS, Model } from './match-model';

const THREE_PLACES = { activityTypes: ['nightlife'], radiusKm: 3 };

const { db, newPerson, planForTwo } = serverInProcess({ startsAt: '2027-01-11T00:00Z' });

/** A real plan, driven by the same steps as the model. */
async function realPlan() {
  const { plan, maya, theo } = await planForTwo(THREE_PLACES);
  const members = [maya, theo, await newPerson('Jun')];
  await join(plan, members[2]);
  const batches = [];
  return {
    swipe({ who, moves }) {
      const operations = moves.map(([action, card]) => operation(action, plan.placeIds[card]));
      batches.push({ who, operations });
      return send(members[who], plan, operations);
    },
    async resend({ who }) {
      const oldest = batches.find((batch) => batch.who === who);
      if (oldest) await send(members[who], plan, oldest.operations);
    },
    join({ who }) {
      // A phone drops its queue for a plan that it is not in.
      batches.length = 0;
      return join(plan, members[who]);
    },
    leave: ({ who }) => members[who].call('leavePlan', { planId: plan.id }),
    wait: ({ count }) => maya.call('setWaitFor', { planId: plan.id, waitFor: count }),

    async state() {
      const paths = [
        `plans/${plan.id}`,
        ...members.map(({ userId }) => `swipes/${plan.id}_${userId}`),
      ];
      const [stored, ...logs] = await db.getAll(...paths.map((path) => db.doc(path)));
      const choicesIn = ({ entries }) => {
        const chosen = new Map(
          entries.map(({ placeId, liked }) => [placeId, liked ? 'like' : 'pass']),
        );
        return plan.placeIds.map((placeId) => chosen.get(placeId));
      };
      const { matchedPlaceId } = stored.data();
      return {
        match: matchedPlaceId && plan.placeIds.indexOf(matchedPlaceId),
        swipes: logs.map((log) => (log.exists ? choicesIn(log.data()) : undefined)),
      };
    },
  };
}

const anyone = fc.constantFrom(0, 1, 2);
const guest = fc.constantFrom(1, 2);
const move = fc.tuple(fc.constantFrom('like', 'like', 'pass', 'undo'), fc.constantFrom(...CARDS));
const step = (name, weight, fields) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});
const history = fc.array(
  fc.oneof(
    step('swipe', 8, { who: anyone, moves: fc.array(move, { minLength: 1, maxLength: 4 }) }),
    step('resend', 1, { who: anyone }),
    step('join', 2, { who: guest }),
    step('leave', 1, { who: guest }),
    step('wait', 1, { count: fc.constantFrom(2, 3, 4) }),
  ),
  { minLength: 10, maxLength: 16 },
);

test('the server stores the same swipes and finds the same match as the model', () =>
  fc.assert(
    fc.asyncProperty(history, async (steps) => {
      const server = await realPlan();
      const model = new Model();
      for (const each of steps) {
        const refusal = await refusalOf(server[each.name](each));
        expect([null, 'not-a-member', 'plan-ended']).toContain(refusal);
        model[each.name](each);
        expect(await server.state()).toEqual(model.state());
      }
    }),
    { seed: 2027, numRuns: 20, endOnFailure: true },
  ));
