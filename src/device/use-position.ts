import { useQuery } from '@tanstack/react-query';

import { MINUTE } from '@domain/durations';
import type { Point } from '@domain/geo';

import { useServices } from './services';
import { usePermission } from './use-permission';

/** Where the phone is, if it is already allowed to say. This never prompts. */
export function usePosition(): Point | null {
  const { position } = useServices();
  const allowed = usePermission('location').permission === 'granted';
  const { data } = useQuery({
    queryKey: ['position'],
    queryFn: position.current,
    enabled: allowed,
    staleTime: MINUTE,
  });
  return allowed ? (data ?? null) : null;
}
