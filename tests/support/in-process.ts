import { getFirestore } from 'firebase-admin/firestore';

import { startInProcess } from '../../dev/emulators/in-process';
import { planRequest } from '../../dev/emulators/planning';
import { createNoticeSender } from '../../functions/src/notifications/notice-sender';

/** The real functions, with a clock that each test starts at `startsAt` and a watched sender. */
export function serverInProcess({ startsAt, dataFolder = 'functions/data' }) {
  const clock = { now: 0 };
  const now = () => clock.now;
  const send = jest.fn();
  const { newPerson, deliver, stop } = startInProcess({
    push: { send },
    now,
    dataFolders: [dataFolder],
  });
  const db = getFirestore();

  beforeEach(() => {
    clock.now = Date.parse(startsAt);
    send.mockReset().mockImplementation(createNoticeSender(now).send);
  });
  afterAll(() => stop());

  const read = async (path) => (await db.doc(path).get()).data();

  /** Maya organizes, and Theo has joined. */
  async function planForTwo(choices = {}) {
    const [maya, theo] = [await newPerson('Maya'), await newPerson('Theo')];
    const { planId } = await maya.call('createPlan', planRequest(choices));
    const plan = await read(`plans/${planId}`);
    await theo.call('joinPlan', { code: plan.code });
    return { plan, maya, theo, members: [maya, theo] };
  }

  return { clock, send, db, read, deliver, newPerson, planForTwo };
}
