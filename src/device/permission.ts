import type { PermissionResponse } from 'expo';

/** `denied` means that only the system's settings can change it. */
export type Permission = 'granted' | 'denied' | 'unasked';

export function permissionOf({ granted, canAskAgain }: PermissionResponse): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}
