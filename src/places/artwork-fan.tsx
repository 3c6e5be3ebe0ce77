import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineLook } from '@/theme/look';
import { corners, space } from '@/theme/measures';
import type { Category } from '@domain/categories';

import { PlaceArtwork } from './artwork/place-artwork';

const TILT_DEGREES = 11;
const CARD_SHAPE = 4 / 5;

export function CategoryArtwork({ category }: { category: Category }): ReactNode {
  return <PlaceArtwork subject={{ id: category, category, kind: null, cuisines: [] }} />;
}

type Props = { categories: [Category, Category, Category]; height: number };

/** Three cards held like a hand, for screens that have no place of their own to show. */
export function ArtworkFan({ categories, height }: Props): ReactNode {
  const styles = useLook();
  const width = height * CARD_SHAPE;
  return (
    <View aria-hidden style={styles.fan}>
      {categories.map((category, index) => {
        const side = index - 1;
        const held = {
          width,
          height,
          marginHorizontal: -width / 6,
          zIndex: side === 0 ? 1 : 0,
          transform: [
            { translateY: Math.abs(side) * space.md },
            { rotate: `${side * TILT_DEGREES}deg` },
          ],
        };
        return (
          <View key={category} style={[styles.card, held]}>
            <View style={styles.picture}>
              <CategoryArtwork category={category} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useLook = defineLook((colors) => ({
  fan: { flexDirection: 'row', justifyContent: 'center', paddingBottom: space.xl },
  card: {
    padding: space.xs,
    borderRadius: corners.card,
    backgroundColor: colors.onPicture,
    boxShadow: colors.lift,
  },
  picture: { flex: 1, overflow: 'hidden', borderRadius: corners.button },
}));
