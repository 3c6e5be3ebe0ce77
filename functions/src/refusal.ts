import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/v2/https';

import type { RefusalReason } from '@domain/refusals';

const statusCodes: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  'bad-input': 'invalid-argument',
  'signed-out': 'unauthenticated',
  'code-not-found': 'not-found',
  'not-a-member': 'permission-denied',
  'not-organizer': 'permission-denied',
};

/** An error to throw at the caller. The app chooses the words from its reason. */
export function refusal(reason: RefusalReason): HttpsError {
  return new HttpsError(statusCodes[reason] ?? 'failed-precondition', reason, { reason });
}
