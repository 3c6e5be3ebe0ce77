import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineLook } from '@/theme/look';
import { corners, sizes, space } from '@/theme/measures';
import type { Category } from '@domain/categories';
import type { ArtworkSubject } from '@domain/place';

import { PlaceArtwork } from './artwork/place-artwork';

const TILT_DEGREES = 11;
const CARD_SHAPE = 4 / 5;

const typicalDetails: Partial<Record<Category, Partial<ArtworkSubject>>> = {
  restaurant: { cuisines: ['pizza'] },
  bar: { kind: 'Cocktail bar' },
};

/** A subject whose artwork stands for a whole category. */
export function typical(category: Category): ArtworkSubject {
  return { id: category, category, kind: null, cuisines: [], ...typicalDetails[category] };
}

type Props = { subjects: ArtworkSubject[]; height?: number };

/** A few cards, held like a hand. */
export function ArtworkFan({ subjects, height = sizes.smallFan }: Props): ReactNode {
  const styles = useLook();
  const width = height * CARD_SHAPE;
  return (
    <View aria-hidden style={styles.fan}>
      {subjects.map((subject, index) => {
        const side = index - (subjects.length - 1) / 2;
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
          <View key={subject.id} style={[styles.card, held]}>
            <View style={styles.picture}>
              <PlaceArtwork subject={subject} />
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
