import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useBackend, type Account } from '@/api/account';
import { endSession, watchIdentity, type Identity } from '@/api/auth';
import { profileFeed } from '@/api/profile';
import { openSavedData } from '@/api/saved-data';
import { showError, showToast } from '@/components/toast';

import { signOut } from './sign-out';
import type { Visitor } from './visitor';

function warnOfStorage(): void {
  showToast("This phone couldn't save your data. Stay online, and free some space.");
}

/** What the phone alone knows, which is enough to get in without a network. */
function visitorFromPhone(account: Account): Visitor {
  const { key, schema } = profileFeed(account);
  const profile = account.saved.read(key, schema);
  return profile ? { stage: 'ready', account, profile } : { stage: 'connecting', account };
}

export function useVisitor(): Visitor {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const [visitor, setVisitor] = useState<Visitor>({ stage: 'starting' });
  const account = 'account' in visitor ? visitor.account : null;

  useEffect(() => {
    let latest: Identity | null = null;
    async function admit(identity: Identity): Promise<void> {
      const saved = await openSavedData(AsyncStorage, identity.userId, warnOfStorage);
      if (identity === latest) setVisitor(visitorFromPhone({ ...identity, backend, saved }));
    }
    return watchIdentity(backend, (identity) => {
      latest = identity;
      if (identity) void admit(identity);
      else setVisitor({ stage: 'signed-out' });
    });
  }, [backend]);

  useEffect(() => {
    if (!account) return;
    const feed = profileFeed(account);
    const hadProfile = (): boolean => visitorFromPhone(account).stage === 'ready';
    // A deletion started here signs out when it has finished, and offers a retry if it fails.
    const deletingHere = (): boolean =>
      queryClient.isMutating({ mutationKey: ['deleteAccount'] }) > 0;

    return feed.listen(
      (profile) => {
        if (profile) {
          account.saved.write(feed.key, profile);
          setVisitor({ stage: 'ready', account, profile });
        } else if (!hadProfile()) {
          setVisitor({ stage: 'needs-profile', account });
        } else if (!deletingHere()) {
          signOut(account).catch(showError);
        }
      },
      () => {
        if (hadProfile()) return;
        showToast("We couldn't load your profile. Sign in to try again.");
        endSession(account.backend).catch(showError);
      },
    );
  }, [account, queryClient]);

  return visitor;
}
