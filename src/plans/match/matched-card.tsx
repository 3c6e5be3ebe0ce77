import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/layout';
import { Chevron } from '@/components/list-row';
import { Tappable } from '@/components/tappable';
import { dotted } from '@/components/wording';
import { useNow } from '@/device/use-now';
import { CardFrame } from '@/places/card-frame';
import { HoursLine } from '@/places/place-facts';
import { PlacePicture } from '@/places/place-picture';
import { kindWords } from '@/places/place-words';
import { usePlanViewpoint } from '@/places/use-viewpoint';
import { useRoom } from '@/theme/look';
import type { Place } from '@domain/place';

import type { PlanProps } from '../with-plan';

type Props = PlanProps & { place: Place; pictureHeight: number; children?: ReactNode };

/** Children stand between the name and the address. */
export function MatchedCard({ plan, place, pictureHeight, children }: Props): ReactNode {
  const viewpoint = usePlanViewpoint(plan);
  const { short } = useRoom();
  const upcoming = plan.listedUntil > useNow();
  return (
    <Tappable
      accessibilityHint="Opens the details"
      onPress={() => router.navigate(`/plans/${plan.id}/places/${place.id}`)}
      style={styles.grow}
    >
      <CardFrame
        picture={<PlacePicture place={place} />}
        pictureHeight={pictureHeight}
        style={styles.grow}
      >
        <Column gap="xs">
          <Row>
            <AppText variant={short ? 'section' : 'title'} style={styles.grow}>
              {place.name}
            </AppText>
            <Chevron />
          </Row>
          {children}
          <AppText variant="detail" color="secondary">
            {short && place.address ? place.address : dotted(kindWords(place), place.address)}
          </AppText>
          {upcoming && <HoursLine place={place} viewpoint={viewpoint} />}
        </Column>
      </CardFrame>
    </Tappable>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
