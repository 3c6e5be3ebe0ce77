import { useStore } from 'zustand';

import { useAccount } from '@/api/account';
import { showToast } from '@/components/toast';
import { useServices } from '@/device/services';
import type { Heart } from '@/places/heart-button';
import { limits } from '@domain/limits';
import type { AreaInfo, Place } from '@domain/place';

import { useWishlist } from './wishlist-provider';
import { isSaved, shownItems } from './wishlist-store';

export function useHeart(place: Place, area: AreaInfo): Heart {
  const { userId } = useAccount();
  const { clock } = useServices();
  const wishlist = useWishlist();
  const placeId = place.id;
  const saved = useStore(wishlist.store, (state) => isSaved(state, placeId));

  function toggle(): void {
    if (saved) {
      wishlist.change({ placeId, item: null });
      showToast('Removed from your Wishlist.');
    } else if (shownItems(wishlist.store.getState()).length >= limits.wishlistSize) {
      showToast(`Your Wishlist holds ${limits.wishlistSize} places. Remove one to save another.`);
    } else {
      wishlist.change({ placeId, item: { userId, placeId, savedAt: clock.now(), place, area } });
      showToast('Saved to your Wishlist.');
    }
  }

  return { saved, toggle };
}
