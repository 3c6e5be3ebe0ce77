import type { ReactNode } from 'react';

import { PlaceArtwork } from '@/places/artwork/place-artwork';
import { PlacePicture } from '@/places/place-picture';

import type { PlanProps } from './with-plan';

export function PlanPicture({ plan }: PlanProps): ReactNode {
  return plan.matchedPlace ? (
    <PlacePicture place={plan.matchedPlace} />
  ) : (
    <PlaceArtwork subject={plan.cover} />
  );
}
