import { router } from 'expo-router';
import type { ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Chevron } from '@/components/list-row';
import { TappablePanel } from '@/components/panel';
import { showToast } from '@/components/toast';
import { feel } from '@/device/haptics';
import { PictureRow } from '@/places/picture-row';
import { PlacePicture } from '@/places/place-picture';
import { kindWords } from '@/places/place-words';
import { defineLook } from '@/theme/look';
import { corners, sizes, space } from '@/theme/measures';
import type { WishlistItem } from '@domain/wishlist';

import { useWishlist } from './wishlist-provider';

const SPOKEN_ACTIONS = [{ name: 'remove', label: 'Remove from Wishlist' }];

export function SavedRow({ item }: { item: WishlistItem }): ReactNode {
  const styles = useLook();
  const wishlist = useWishlist();
  const { placeId, place, area } = item;

  function remove(): void {
    feel('danger');
    wishlist.change({ placeId, item: null });
    showToast(`Removed ${place.name}.`, {
      label: 'Undo',
      onPress: () => wishlist.change({ placeId, item }),
    });
  }

  return (
    <Swipeable
      // The list recycles rows, and the next place must not inherit an open one.
      key={placeId}
      containerStyle={styles.container}
      rightThreshold={sizes.banner}
      onSwipeableOpen={remove}
      renderRightActions={() => (
        <Row aria-hidden fill style={styles.behind}>
          <Icon name="trash-2" color="harm" />
          <AppText variant="strong" color="harm">
            Remove
          </AppText>
        </Row>
      )}
    >
      <TappablePanel
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={remove}
        onPress={() => router.navigate(`/saved/${placeId}`)}
      >
        <PictureRow
          picture={<PlacePicture place={place} />}
          title={place.name}
          lines={[kindWords(place), place.address ?? area.name]}
          trailing={<Chevron />}
        />
      </TappablePanel>
    </Swipeable>
  );
}

const useLook = defineLook((colors) => ({
  container: { overflow: 'visible' },
  behind: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.xl,
    borderRadius: corners.card,
    backgroundColor: colors.harmWash,
  },
}));
