import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { SolidIcon } from '@/components/solid-icon';
import { dotted } from '@/components/wording';
import type { Place } from '@domain/place';

import { hoursWords } from './hours-words';
import {
  distanceTo,
  kindWords,
  PRICE_LEVELS,
  priceWords,
  ratingWords,
  type Viewpoint,
} from './place-words';

export type PlaceProps = { place: Place; viewpoint: Viewpoint };

/** Rating, price, kind and distance on one line, leaving out what is not known. */
export function PlaceFacts({ place, viewpoint }: PlaceProps): ReactNode {
  const { rating, ratingCount, priceLevel } = place;
  const sign = viewpoint.area.currencySign;
  return (
    <Row wrap style={styles.line}>
      {rating !== null && (
        <Row gap="xs" accessible role="img" aria-label={ratingWords(place) ?? undefined}>
          <SolidIcon name="star" size="sm" />
          <AppText variant="label">{rating.toFixed(1)}</AppText>
          {ratingCount ? (
            <AppText variant="detail" color="secondary">
              ({ratingCount.toLocaleString()})
            </AppText>
          ) : null}
        </Row>
      )}
      {priceLevel !== null && (
        <AppText variant="label" aria-label={priceWords(place) ?? undefined}>
          {sign.repeat(priceLevel)}
          <AppText variant="detail" color="outline">
            {sign.repeat(PRICE_LEVELS - priceLevel)}
          </AppText>
        </AppText>
      )}
      <AppText variant="detail" color="secondary">
        {dotted(kindWords(place), distanceTo(place, viewpoint))}
      </AppText>
    </Row>
  );
}

export function HoursLine({ place, viewpoint }: PlaceProps): ReactNode {
  const words = hoursWords(place.hours, viewpoint.visit, viewpoint.formats);
  if (!words) return null;
  return (
    <Row wrap style={styles.line}>
      <Pill mood={words.mood} icon="clock" label={words.headline} />
      {words.detail ? (
        <AppText variant="detail" color="secondary">
          {words.detail}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 } });
