// The real functions, run in this process, for tests that set the clock or deliver a trigger
// themselves. They use a project of their own, in which the emulator fires no triggers.
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { createFunctions } from '../../functions/src/create-functions';
import { createNoticeSender } from '../../functions/src/notifications/notice-sender';
import { planRequest } from '../../dev/emulators/planning';

export function serverInProcess({ startsAt, dataFolder = 'functions/data' }) {
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: `demo-${randomUUID().slice(0, 8)}` });

  const clock = { now: 0 };
  const now = () => clock.now;
  const send = jest.fn();
  const functions = createFunctions({ push: { send }, now, dataFolders: [dataFolder] });
  const db = getFirestore();

  beforeEach(() => {
    clock.now = Date.parse(startsAt);
    send.mockReset().mockImplementation(createNoticeSender(now).send);
  });
  afterAll(() => db.terminate());

  const read = async (path) => (await db.doc(path).get()).data();

  /** Without a sign-in record, so the profile is written directly. */
  async function newPerson(displayName) {
    const userId = randomUUID();
    const inviteCode = userId.slice(0, 8).toUpperCase();
    const notify = { matches: true, social: true, reminders: true };
    const profile = {
      id: userId,
      displayName,
      avatarUrl: null,
      inviteCode,
      pushEnabled: true,
      notify,
    };
    await db.doc(`users/${userId}`).set(profile);
    await db.doc(`codes/${inviteCode}`).set({ targetId: userId });
    const call = (name, data) => functions[name].run({ auth: { uid: userId, token: {} }, data });
    return { userId, inviteCode, call };
  }

  /** Maya organizes, and Theo has joined. */
  async function planForTwo(choices = {}) {
    const [maya, theo] = [await newPerson('Maya'), await newPerson('Theo')];
    const { planId } = await maya.call('createPlan', planRequest(choices));
    const plan = await read(`plans/${planId}`);
    await theo.call('joinPlan', { code: plan.code });
    return { plan, maya, theo, members: [maya, theo] };
  }

  /** The event that Firestore would raise for what `change` does to a document. */
  async function eventFrom(path, change) {
    const before = await db.doc(path).get();
    await change();
    return { id: randomUUID(), data: { before, after: await db.doc(path).get() } };
  }

  return { functions, clock, send, db, read, newPerson, planForTwo, eventFrom };
}
