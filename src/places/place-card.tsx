import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Chevron } from '@/components/list-row';
import { Tappable } from '@/components/tappable';
import { dotted } from '@/components/wording';
import { useRoom } from '@/theme/look';
import { sizes, space } from '@/theme/measures';

import { CardFrame } from './card-frame';
import { HeartButton, type Heart } from './heart-button';
import { showRouteTo } from './show-route';
import { PhotoCarousel } from './photo-carousel';
import { HoursLine, PlaceFacts, type PlaceProps } from './place-facts';
import { featureWords, placeSentence } from './place-words';

type Props = PlaceProps & {
  heart: Heart;
  onOpen: () => void;
  /** What a screen reader can do to the card besides opening it. */
  spokenActions: AccessibilityProps;
};

/** Everything needed to say yes or no. It fills its parent. */
export function PlaceCard({ place, viewpoint, heart, onOpen, spokenActions }: Props): ReactNode {
  const { short, cramped } = useRoom();
  const features = dotted(...featureWords(place));

  return (
    <CardFrame
      style={styles.fill}
      picture={
        <>
          <PhotoCarousel place={place} />
          <HeartButton heart={heart} />
        </>
      }
    >
      <Tappable
        aria-label={placeSentence(place, viewpoint)}
        accessibilityHint="Opens the details"
        onPress={onOpen}
        {...spokenActions}
      >
        <Column gap={short ? 'xs' : 'sm'}>
          <Row>
            <AppText variant={short ? 'section' : 'title'} numberOfLines={2} style={styles.fill}>
              {place.name}
            </AppText>
            <Chevron />
          </Row>
          <PlaceFacts place={place} viewpoint={viewpoint} />
          <HoursLine place={place} viewpoint={viewpoint} />
          {features && !cramped ? (
            <AppText variant="detail" color="secondary" numberOfLines={short ? 1 : 2}>
              {features}
            </AppText>
          ) : null}
        </Column>
      </Tappable>
      <Tappable
        role="link"
        aria-label={`Directions to ${place.address ?? place.name}`}
        onPress={() => showRouteTo(place)}
        style={styles.address}
      >
        <Icon name="navigation" color="brand" />
        <AppText variant="label" color="brand" numberOfLines={1}>
          {place.address ?? 'Show on the map'}
        </AppText>
      </Tappable>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Its target reaches into the card's padding, so the line of text keeps an even margin.
  address: {
    minHeight: sizes.tap,
    marginBottom: -space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
});
