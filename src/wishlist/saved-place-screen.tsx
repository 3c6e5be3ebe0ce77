import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DeadEnd } from '@/components/dead-end';
import { PlacePage } from '@/places/place-page';
import { useViewpoint } from '@/places/use-viewpoint';
import type { WishlistItem } from '@domain/wishlist';

import { useHeart } from './use-heart';
import { useWishlist } from './wishlist-provider';
import { shownItems } from './wishlist-store';

export function SavedPlaceScreen(): ReactNode {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const { store } = useWishlist();
  // Read once, so that the place stays on screen after its heart is switched off.
  const [item] = useState(() =>
    shownItems(store.getState()).find((saved) => saved.placeId === placeId),
  );

  if (!item)
    return (
      <DeadEnd
        icon="heart"
        title="Not in your Wishlist"
        detail="This place has been removed from it."
      />
    );
  return <SavedPlace item={item} />;
}

function SavedPlace({ item: { place, area } }: { item: WishlistItem }): ReactNode {
  return <PlacePage place={place} viewpoint={useViewpoint(area)} heart={useHeart(place, area)} />;
}
