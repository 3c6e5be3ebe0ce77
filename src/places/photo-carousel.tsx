import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/layout';
import { feel } from '@/device/haptics';
import { useServices } from '@/device/services';
import { defineLook } from '@/theme/look';
import { corners, sizes, space } from '@/theme/measures';
import type { Place } from '@domain/place';

import { PlacePicture } from './place-picture';

/** Fills its parent. Tapping a side turns it, which leaves dragging to the card. */
export function PhotoCarousel({ place }: { place: Place }): ReactNode {
  const styles = useLook();
  const { Pager } = useServices();
  const [page, setPage] = useState(0);
  const count = place.photoUrls.length;

  function turn(by: number): void {
    feel('choice');
    setPage((page + by + count) % count);
  }

  return (
    <>
      {count < 2 ? (
        <PlacePicture place={place} />
      ) : (
        <>
          <Pager page={page}>
            {place.photoUrls.map((path, index) => (
              <View key={path} collapsable={false} style={styles.page}>
                <PlacePicture place={place} index={index} />
              </View>
            ))}
          </Pager>
          <Row
            gap="xs"
            accessible
            role="img"
            aria-label={`Photo ${page + 1} of ${count}`}
            style={styles.position}
          >
            {place.photoUrls.map((path, index) => (
              <View key={path} style={[styles.segment, index === page && styles.current]} />
            ))}
          </Row>
          <View style={[StyleSheet.absoluteFill, styles.sides]}>
            <Pressable
              role="button"
              aria-label="Previous photo"
              onPress={() => turn(-1)}
              style={styles.side}
            />
            <Pressable
              role="button"
              aria-label="Next photo"
              onPress={() => turn(1)}
              style={styles.side}
            />
          </View>
        </>
      )}
      {count > 0 && place.photoCredit ? (
        <View style={styles.creditLane}>
          <AppText variant="fine" color="onPicture" numberOfLines={2} style={styles.credit}>
            {place.photoCredit}
          </AppText>
        </View>
      ) : null}
    </>
  );
}

const useLook = defineLook((colors) => ({
  page: { width: '100%', height: '100%' },
  position: { position: 'absolute', top: space.md, left: space.lg, right: space.lg },
  segment: {
    flex: 1,
    height: space.xs,
    borderRadius: corners.round,
    backgroundColor: colors.onPictureFaint,
    boxShadow: `0 0 2px ${colors.celebrationFill}`,
  },
  current: { backgroundColor: colors.onPicture },
  sides: { flexDirection: 'row' },
  side: { flex: 1 },
  // It stops short of the heart in the other corner.
  creditLane: {
    position: 'absolute',
    left: space.md,
    right: sizes.tap + space.xl,
    bottom: space.md,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  credit: {
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: corners.input,
    overflow: 'hidden',
    backgroundColor: colors.pictureShade,
  },
}));
