import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { useAccount } from '@/api/account';
import { useListener } from '@/api/use-feed';
import { wishlistFeed, writeWishlistItem } from '@/api/wishlist';
import { showToast } from '@/components/toast';

import { createWishlist, type Wishlist } from './wishlist-store';

const WishlistContext = createContext<Wishlist | null>(null);

export function WishlistProvider({ children }: { children: ReactNode }): ReactNode {
  const account = useAccount();
  const [wishlist] = useState(() =>
    createWishlist({
      saved: account.saved,
      send: ({ placeId, item }) => writeWishlistItem(account, placeId, item),
      onRefused: () => showToast("A Wishlist change couldn't be sent. It's kept on this phone."),
    }),
  );
  useEffect(() => wishlist.sendUnsent(), [wishlist]);

  // Hearts need the list once. After that its tab keeps it fresh, and a launch pays for no reads.
  const [neverLoaded] = useState(wishlist.store.getState().confirmed === undefined);
  useListener(wishlistFeed(account), wishlist.acceptServerCopy, neverLoaded);

  return <WishlistContext value={wishlist}>{children}</WishlistContext>;
}

export function useWishlist(): Wishlist {
  const wishlist = use(WishlistContext);
  if (!wishlist) throw new Error('This screen belongs inside <WishlistProvider>.');
  return wishlist;
}
