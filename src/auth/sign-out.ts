import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Account } from '@/api/account';
import { endSession } from '@/api/auth';
import { eraseSavedData } from '@/api/saved-data';
import { hideToast, showError } from '@/components/toast';
import { useServices } from '@/device/services';

/** Touches nothing on the server. */
export async function signOut({ backend, saved }: Account): Promise<void> {
  saved.close();
  await endSession(backend);
  hideToast();
}

/** Whatever ended the session, the next person on this phone finds nothing of the last. */
export function useForgetWhenSignedOut(signedOut: boolean): void {
  const { push } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!signedOut) return;
    queryClient.removeQueries();
    Promise.all([eraseSavedData(AsyncStorage), push.setReminders([]), push.dismissAll()]).catch(
      showError,
    );
  }, [signedOut, push, queryClient]);
}
