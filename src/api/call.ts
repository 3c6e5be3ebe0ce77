import { FunctionsError, httpsCallable } from 'firebase/functions';

import type { CallAnswer, CallInput, CallName } from '@domain/calls';
import { SECOND } from '@domain/durations';
import { refusalSchema } from '@domain/refusals';

import type { Backend } from './backend';
import { Failure } from './failure';

const TIMEOUT = 30 * SECOND;

/** Calls a function, and rejects with a `Failure`. */
export async function call<Name extends CallName>(
  backend: Backend,
  name: Name,
  input: CallInput<Name>,
): Promise<CallAnswer<Name>> {
  const send = httpsCallable<CallInput<Name>, CallAnswer<Name>>(backend.functions, name, {
    timeout: TIMEOUT,
  });
  try {
    return (await send(input)).data;
  } catch (error) {
    const refusal = refusalSchema.safeParse(error instanceof FunctionsError ? error.details : null);
    throw new Failure(refusal.success ? refusal.data.reason : 'unreachable', error);
  }
}
