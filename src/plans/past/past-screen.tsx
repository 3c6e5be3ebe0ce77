import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { Chevron } from '@/components/list-row';
import { NotLoaded } from '@/components/not-loaded';
import { PageFrame } from '@/components/page';
import { PageList } from '@/components/page-list';
import { TappablePanel } from '@/components/panel';
import { TabTitle } from '@/components/top-bar';
import { useFormats } from '@/device/use-formats';
import { ArtworkFan, typical } from '@/places/artwork-fan';
import { PictureRow } from '@/places/picture-row';
import { dateWithYearWords } from '@/places/time-words';
import { wallTimeAt } from '@domain/zone';

import { PlanPicture } from '../plan-picture';
import type { PlanProps } from '../with-plan';
import { usePastPlans } from './use-past-plans';

export function PastScreen(): ReactNode {
  const { more, ...past } = usePastPlans();
  return (
    <PageFrame
      inTab
      header={
        <>
          <TabTitle title="Past" />
          <OfflineBanner detail="This list may be out of date." />
        </>
      }
    >
      <PageList
        data={past.data ?? []}
        keyExtractor={(plan) => plan.id}
        renderItem={({ item }) => <PastRow plan={item} />}
        onEndReached={more?.retry}
        ListFooterComponent={more && <NotLoaded what="older plans" {...more} />}
        ListEmptyComponent={
          past.data ? (
            <EmptyState
              icon="clock"
              picture={
                <ArtworkFan
                  subjects={[typical('winery'), typical('entertainment'), typical('nightlife')]}
                />
              }
              title="No past plans yet"
              detail="Plans move here once they match or close, so you can find that place again."
            />
          ) : (
            <NotLoaded what="your past plans" {...past} />
          )
        }
      />
    </PageFrame>
  );
}

function PastRow({ plan }: PlanProps): ReactNode {
  const formats = useFormats();
  const day = wallTimeAt(plan.area.zone, plan.scheduledAt ?? plan.endedAt ?? plan.createdAt);
  return (
    <TappablePanel onPress={() => router.navigate(`/plans/${plan.id}`)}>
      <PictureRow
        picture={<PlanPicture plan={plan} />}
        title={plan.matchedPlace?.name ?? plan.title}
        lines={[
          plan.status === 'closed' ? 'Closed without a match' : plan.title,
          dateWithYearWords(day, formats),
        ]}
        trailing={<Chevron />}
      />
    </TappablePanel>
  );
}
