import { eventFrom } from '../../dev/emulators/in-process';
import { allLike, swipe } from '../../dev/emulators/planning';
import { serverInProcess } from '../support/in-process';
import { allPassEverything } from '../support/plans';

const server = serverInProcess({ startsAt: '2027-01-11T00:00Z' });
const { send, db, read, planForTwo } = server;

let plan;
let maya;
let theo;

beforeEach(async () => {
  ({ plan, maya, theo } = await planForTwo());
});

const planEvent = (change) => eventFrom(`plans/${plan.id}`, change);
const match = () => planEvent(() => allLike([maya, theo], plan));
const finish = () => planEvent(() => allPassEverything([maya, theo], plan));
const moveTo = (scheduledFor = '2027-01-15T19:30') =>
  planEvent(() => maya.call('updatePlan', { planId: plan.id, scheduledFor }));

const deliver = (event) => server.deliver('onPlanChanged', event);
const sentTo = ({ userId }) =>
  send.mock.calls.filter(([to]) => to === userId).map(([, payload]) => payload);
const noticesOf = ({ userId }) => db.collection(`users/${userId}/notices`);

test.each([
  ['a match', match],
  ['no match', finish],
  ['a moved date', moveTo],
])('%s delivered twice notifies once, even after the notice is deleted', async (_news, happen) => {
  const event = await happen();
  await deliver(event);
  await db.recursiveDelete(noticesOf(theo));
  await deliver(event);
  expect(sentTo(theo)).toHaveLength(1);
});

test('two deliveries at the same moment notify once', async () => {
  const event = await match();
  await Promise.all([deliver(event), deliver(event)]);
  expect(sentTo(theo)).toHaveLength(1);
});

test('after a failed send, the retry tells only the member who was missed', async () => {
  const event = await match();
  send.mockRejectedValueOnce(new Error('The sender is down.'));
  await expect(deliver(event)).rejects.toThrow('The sender is down.');
  await deliver(event);
  const notices = await Promise.all([noticesOf(maya).get(), noticesOf(theo).get()]);
  expect(notices.map(({ size }) => size)).toEqual([1, 1]);
});

test('a reveal that was seen before the trigger ran stays seen', async () => {
  const event = await match();
  const path = `users/${theo.userId}/reveals/${plan.id}`;
  await db.doc(path).set({ planId: plan.id, seen: true });
  await deliver(event);
  expect((await read(path)).seen).toBe(true);
});

test('a member who has switched matches off gets the reveal and no notification', async () => {
  await db.doc(`users/${theo.userId}`).update({ 'notify.matches': false });
  await deliver(await match());
  expect(await read(`users/${theo.userId}/reveals/${plan.id}`)).toMatchObject({ seen: false });
  expect(sentTo(theo)).toEqual([]);
});

test.each([
  ['the plan is deleted', () => maya.call('deletePlan', { planId: plan.id })],
  ['the member has left', () => theo.call('leavePlan', { planId: plan.id })],
  ['the account is deleted', () => theo.call('deleteAccount', {})],
])('a match delivered after %s stores nothing for that member', async (_event, happen) => {
  const event = await match();
  await happen();
  await deliver(event);
  expect(await db.doc(`users/${theo.userId}`).listCollections()).toEqual([]);
  expect(await read(`plans/${plan.id}/told/${theo.userId}`)).toBeUndefined();
});

test('undoing and redoing the last card does not announce "no match" again', async () => {
  await deliver(await finish());
  await swipe(maya, plan, 'undo', plan.placeIds.at(-1));
  await deliver(await planEvent(() => swipe(maya, plan, 'pass', plan.placeIds.at(-1))));
  expect(sentTo(theo)).toHaveLength(1);
});

test('"no match" is not announced while more people are awaited', async () => {
  await maya.call('setWaitFor', { planId: plan.id, waitFor: 3 });
  await deliver(await finish());
  expect(sentTo(theo)).toEqual([]);
});

test('"no match" is not announced once a second look has made a match', async () => {
  const late = await finish();
  await match();
  await deliver(late);
  expect(sentTo(theo)).toEqual([]);
});

test('the organizer is not told of their own move', async () => {
  await deliver(await moveTo());
  expect(sentTo(maya)).toEqual([]);
});

test('of two moves delivered out of order, only the current time is announced', async () => {
  const [first, second] = [await moveTo('2027-01-15T19:30'), await moveTo('2027-01-16T13:00')];
  await deliver(second);
  await deliver(first);
  expect(sentTo(theo)).toMatchObject([{ scheduledFor: '2027-01-16T13:00' }]);
});

test('of two renames delivered out of order, the copies keep the current name', async () => {
  const path = `users/${theo.userId}`;
  const rename = (displayName) => eventFrom(path, () => db.doc(path).update({ displayName }));
  const [first, second] = [await rename('Theodor'), await rename('Teo')];
  await server.deliver('onProfileChanged', second);
  await server.deliver('onProfileChanged', first);
  expect((await read(`plans/${plan.id}/members/${theo.userId}`)).displayName).toBe('Teo');
});
