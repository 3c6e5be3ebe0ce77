import * as logger from 'firebase-functions/logger';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/v2/https';

import { callInputs, type CallAnswer, type CallInput, type CallName } from '@domain/calls';

import { refusal } from './refusal';

type Caller = { id: string; googlePicture: string | null };

export type Callable = CallableFunction<unknown, unknown>;

/** For the functions that load an area's places. */
export const WITH_PLACES: CallableOptions = { memory: '512MiB' };

/** Checks the caller and the input before `handle` runs, and keeps unexpected errors in the log. */
export function callable<Name extends CallName>(
  name: Name,
  handle: (input: CallInput<Name>, caller: Caller) => Promise<CallAnswer<Name>>,
  options: CallableOptions = {},
): Callable {
  return onCall(options, async ({ auth, data }) => {
    if (!auth) throw refusal('signed-out');
    const input = callInputs[name].safeParse(data);
    if (!input.success) throw refusal('bad-input');

    try {
      const caller = { id: auth.uid, googlePicture: auth.token.picture ?? null };
      return await handle(input.data as CallInput<Name>, caller);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      logger.error(`${name} failed`, error);
      throw new HttpsError('internal', 'Something went wrong.');
    }
  });
}
