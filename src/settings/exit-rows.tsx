import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/api/account';
import { useAction } from '@/api/use-call';
import { signOut } from '@/auth/sign-out';
import { ConfirmationSheet, type Confirmation } from '@/components/confirmation';
import { ListRow } from '@/components/list-row';
import { RowsPanel } from '@/components/panel';
import { showToast } from '@/components/toast';
import { counted } from '@/components/wording';
import { useUnsentSwipeCount } from '@/swipes/use-own-swipes';
import { useWishlist } from '@/wishlist/wishlist-provider';

export function ExitRows(): ReactNode {
  const account = useAccount();
  const [asking, setAsking] = useState<'signOut' | 'deletion' | null>(null);
  const unsent =
    useUnsentSwipeCount() + useStore(useWishlist().store, (state) => state.unsent.length);
  const deleteAccount = useAction('deleteAccount', {
    onSuccess: async () => {
      await signOut(account);
      showToast('Your account has been deleted.');
    },
  });

  const confirmations = {
    signOut: {
      question: 'Sign out?',
      consequence:
        unsent > 0
          ? `You have ${counted(unsent, 'unsent change')} on this phone, which signing out will lose. Go online first to keep everything.`
          : 'Your plans, friends and Wishlist stay in your account. This phone forgets them, and its reminders stop.',
      verb: unsent > 0 ? 'Sign out anyway' : 'Sign out',
      run: () => signOut(account),
    },
    deletion: {
      question: 'Delete your account?',
      consequence:
        "Your swipes, Wishlist, friends and profile are deleted for good. Plans you organize pass to their longest-standing member, or are deleted if you're the only one.",
      verb: 'Delete my account',
      run: () => deleteAccount.mutateAsync({}),
    },
  } satisfies Record<string, Confirmation>;

  return (
    <>
      <RowsPanel>
        <ListRow
          icon="log-out"
          color="text"
          title="Sign out"
          onPress={() => setAsking('signOut')}
        />
        <ListRow
          icon="trash-2"
          color="harm"
          title="Delete account"
          onPress={() => setAsking('deletion')}
        />
      </RowsPanel>
      {asking && (
        <ConfirmationSheet confirmation={confirmations[asking]} onClose={() => setAsking(null)} />
      )}
    </>
  );
}
