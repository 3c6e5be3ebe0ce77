import { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '../../functions/src/dependencies';
import { RECORDS_PROJECT_ID } from './records-project';

/** Hands each send on to `next`, then records it for the tests to read. */
export function createRecordingSender(next: PushSender): PushSender {
  const records = new Firestore({ projectId: RECORDS_PROJECT_ID });
  return {
    async send(userId, payload) {
      await next.send(userId, payload);
      const record = { payload: JSON.stringify(payload), sentAt: Date.now() };
      await records.collection(`recipients/${userId}/sends`).add(record);
    },
  };
}
