import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '@/api/account';
import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/layout';
import { TappablePanel } from '@/components/panel';
import { Pill } from '@/components/pill';
import { ProgressBar } from '@/components/progress-bar';
import { counted, dotted } from '@/components/wording';
import { useFormats } from '@/device/use-formats';
import { PlaceArtwork } from '@/places/artwork/place-artwork';
import { PictureRow } from '@/places/picture-row';
import { useOwnSwipes } from '@/swipes/use-own-swipes';

import { whenWords } from '../plan-words';
import type { PlanProps } from '../with-plan';
import { statusChip } from './agenda';

export function OpenPlanRow({ plan, now }: PlanProps & { now: number }): ReactNode {
  const { userId } = useAccount();
  const formats = useFormats();
  const done = useOwnSwipes(plan.id).data?.length ?? 0;
  const total = plan.placeIds.length;

  return (
    <TappablePanel onPress={() => router.navigate(`/plans/${plan.id}`)}>
      <PictureRow
        picture={<PlaceArtwork subject={plan.cover} />}
        title={plan.title}
        lines={[
          dotted(
            whenWords(plan, now, formats, 'brief'),
            counted(plan.memberIds.length, 'person', 'people'),
          ),
        ]}
      />
      <Row gap="md">
        <Pill {...statusChip(plan, userId, done, now)} />
        <Column fill>
          <ProgressBar done={done} total={total} />
        </Column>
        <AppText variant="detail" color="secondary" aria-label={`${done} of ${total} swiped`}>
          {done}/{total}
        </AppText>
      </Row>
    </TappablePanel>
  );
}
