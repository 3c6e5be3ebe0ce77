import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import { useAccount } from './account';

/** State that screens share and the phone keeps for this account. A `null` is shared but not kept. */
export function useSavedValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): [Value | undefined, (value: Value) => void] {
  const { userId, saved } = useAccount();
  const queryClient = useQueryClient();
  const queryKey = ['saved', userId, key];

  const { data } = useQuery<Value>({
    queryKey,
    queryFn: skipToken,
    initialData: () => saved.read(key, schema),
  });

  function set(value: Value): void {
    queryClient.setQueryData(queryKey, value);
    if (value === null) saved.remove(key);
    else saved.write(key, value);
  }

  return [data, set];
}
