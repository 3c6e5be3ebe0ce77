import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Faces } from '@/components/faces';
import { Column, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Tappable } from '@/components/tappable';
import { dotted } from '@/components/wording';
import { useFormats } from '@/device/use-formats';
import { CardFrame } from '@/places/card-frame';
import { sizes, space } from '@/theme/measures';

import { useRoster } from '../plan-data';
import { PlanPicture } from '../plan-picture';
import { countdownWords, whenWords } from '../plan-words';
import type { PlanProps } from '../with-plan';

export function UpcomingMatch({ plan, now }: PlanProps & { now: number }): ReactNode {
  const formats = useFormats();
  const { data: members } = useRoster(plan);
  const countdown = countdownWords(plan, now);
  const when = whenWords(plan, now, formats, 'brief');

  return (
    <Tappable onPress={() => router.navigate(`/plans/${plan.id}/match`)}>
      <CardFrame
        pictureHeight={sizes.banner}
        picture={
          <>
            <PlanPicture plan={plan} />
            <View style={styles.badge}>
              <Pill mood="good" icon="check" label="Matched" />
            </View>
          </>
        }
      >
        <Row gap="md">
          <Column fill>
            <AppText variant="section" numberOfLines={2}>
              {plan.matchedPlace?.name ?? plan.title}
            </AppText>
            <AppText variant="detail" color="secondary">
              {countdown ? dotted(when, countdown) : dotted(plan.title, when)}
            </AppText>
          </Column>
          {members && <Faces people={members} most={3} />}
        </Row>
      </CardFrame>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: space.md, left: space.md },
});
