import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import type { IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { openSystemSettings } from '@/components/outside';
import { showError } from '@/components/toast';
import type { Permission } from '@/device/permission';
import { usePermission, type PermissionName } from '@/device/use-permission';

const rows: Record<PermissionName, { icon: IconName; title: string }> = {
  location: { icon: 'map-pin', title: 'Location' },
  notifications: { icon: 'bell', title: 'Notifications' },
};

const statusWords: Record<Permission, string> = {
  granted: 'Allowed',
  denied: 'Not allowed',
  unasked: 'Not allowed yet',
};

export function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const { permission, ask } = usePermission(name);
  // iOS lists a permission in its settings only after the app has asked for it.
  const canAsk = permission === 'unasked';
  return (
    <ListRow
      {...rows[name]}
      detail={permission && statusWords[permission]}
      trailing={
        <AppText variant="label" color="brand">
          {canAsk ? 'Allow' : 'Open Settings'}
        </AppText>
      }
      onPress={canAsk ? () => void ask().catch(showError) : openSystemSettings}
    />
  );
}
