import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Permission } from './permission';
import { useServices } from './services';

export type PermissionName = 'location' | 'notifications';

type PermissionState = { permission: Permission | undefined; ask: () => Promise<Permission> };

/** Read again on each return to the app, so a change in the system's settings shows. */
export function usePermission(name: PermissionName): PermissionState {
  const { position, push } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { read, request } = {
    location: { read: position.permission, request: position.askPermission },
    notifications: { read: push.permission, request: push.register },
  }[name];

  const { data: permission } = useQuery({ queryKey, queryFn: read });

  async function ask(): Promise<Permission> {
    const answer = await request();
    queryClient.setQueryData(queryKey, answer);
    return answer;
  }

  return { permission, ask };
}
