import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CallAnswer, CallInput, CallName } from '@domain/calls';

import { useBackend } from './account';
import { call } from './call';
import type { Listening } from './use-feed';

export type Action<Name extends CallName> = UseMutationResult<
  CallAnswer<Name>,
  Error,
  CallInput<Name>
>;

type Outcomes<Name extends CallName> = {
  onSuccess?: (answer: CallAnswer<Name>) => unknown;
  onError?: (error: Error) => void;
};

/** A function that changes something. Calls to the same one run in the order they were made. */
export function useAction<Name extends CallName>(
  name: Name,
  outcomes: Outcomes<Name> = {},
): Action<Name> {
  const backend = useBackend();
  return useMutation({
    mutationKey: [name],
    scope: { id: name },
    mutationFn: (input: CallInput<Name>) => call(backend, name, input),
    ...outcomes,
  });
}

type LookupOptions = {
  /** Goes on showing the last answer while the next one loads. */
  keepLast?: boolean;
};

/**
 * A function that only answers. Answers are kept by their input, so a slow earlier one never
 * replaces a later one. A `null` input asks nothing.
 */
export function useLookup<Name extends CallName>(
  name: Name,
  input: CallInput<Name> | null,
  { keepLast = false }: LookupOptions = {},
): UseQueryResult<CallAnswer<Name>> {
  const backend = useBackend();
  return useQuery({
    queryKey: [name, input],
    queryFn: input ? () => call(backend, name, input) : skipToken,
    placeholderData: keepLast && input ? keepPreviousData : undefined,
  });
}

/** A query's failure in the same terms as a feed's. */
export function listeningOf(query: {
  isError: boolean;
  refetch: () => Promise<unknown>;
}): Listening {
  return { failed: query.isError, retry: () => void query.refetch() };
}
