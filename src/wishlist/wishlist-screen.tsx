import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/api/account';
import { useListener } from '@/api/use-feed';
import { wishlistFeed } from '@/api/wishlist';
import { OfflineBanner } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { NotLoaded } from '@/components/not-loaded';
import { PageFrame } from '@/components/page';
import { PageList } from '@/components/page-list';
import { TabTitle } from '@/components/top-bar';
import { useWasVisited } from '@/components/use-was-visited';
import { ArtworkFan, typical } from '@/places/artwork-fan';

import { SavedRow } from './saved-row';
import { useWishlist } from './wishlist-provider';
import { shownItems } from './wishlist-store';

export function WishlistScreen(): ReactNode {
  const wishlist = useWishlist();
  const state = useStore(wishlist.store);
  const listening = useListener(
    wishlistFeed(useAccount()),
    wishlist.acceptServerCopy,
    useWasVisited(),
  );

  return (
    <PageFrame
      inTab
      header={
        <>
          <TabTitle title="Wishlist" />
          <OfflineBanner detail="Changes are kept and sent later." />
        </>
      }
    >
      <PageList
        data={shownItems(state)}
        keyExtractor={(item) => item.placeId}
        renderItem={({ item }) => <SavedRow item={item} />}
        ListEmptyComponent={
          state.confirmed ? (
            <EmptyState
              icon="heart"
              picture={
                <ArtworkFan subjects={[typical('cafe'), typical('dessert'), typical('arts')]} />
              }
              title="Tap the heart on any place to save it."
              detail="Only you see your Wishlist, and saving a place doesn't count as a yes."
            />
          ) : (
            <NotLoaded what="your Wishlist" {...listening} />
          )
        }
      />
    </PageFrame>
  );
}
