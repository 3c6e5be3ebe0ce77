import type { CloudFunction } from 'firebase-functions/v2/core';

/** A function that Firestore calls: at least once for each event, and in no fixed order. */
export type Trigger = CloudFunction<never>;
