import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DeadEnd } from '@/components/dead-end';
import { PlacePage } from '@/places/place-page';
import { usePlanViewpoint } from '@/places/use-viewpoint';
import { useHeart } from '@/wishlist/use-heart';
import type { Place } from '@domain/place';

import { useDeck } from './plan-data';
import { PlanNotLoaded, type PlanProps } from './with-plan';

export function PlanPlaceScreen({ plan }: PlanProps): ReactNode {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const matched = plan.matchedPlace?.id === placeId ? plan.matchedPlace : null;
  const deck = useDeck(plan.id, !matched);
  const place = matched ?? deck.data?.find(({ id }) => id === placeId);

  if (place) return <PlanPlace plan={plan} place={place} />;
  if (!deck.data) return <PlanNotLoaded {...deck} />;
  return (
    <DeadEnd icon="map-pin" title="Place not found" detail="It isn't one of this plan's cards." />
  );
}

function PlanPlace({ plan, place }: PlanProps & { place: Place }): ReactNode {
  return (
    <PlacePage
      place={place}
      viewpoint={usePlanViewpoint(plan)}
      heart={useHeart(place, plan.area)}
    />
  );
}
