import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { AccessibilityActionEvent } from 'react-native';

import { heartLabel } from '@/places/heart-button';
import { PlaceCard } from '@/places/place-card';
import type { PlaceProps } from '@/places/place-facts';
import { useHeart } from '@/wishlist/use-heart';

import type { Verdict } from './drag';
import { MovingCard, type Slot } from './moving-card';

type Props = PlaceProps & { planId: string; slot: Slot; onSwipe: (verdict: Verdict) => void };

export function DeckCard({ planId, place, viewpoint, slot, onSwipe }: Props): ReactNode {
  const heart = useHeart(place, viewpoint.area);

  function onAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'like' || actionName === 'pass') onSwipe(actionName);
    if (actionName === 'heart') heart.toggle();
  }
  const accessibilityActions = [
    { name: 'like', label: 'Like' },
    { name: 'pass', label: 'Pass' },
    { name: 'heart', label: heartLabel(heart) },
  ];

  return (
    <MovingCard slot={slot} onSwipe={onSwipe}>
      <PlaceCard
        place={place}
        viewpoint={viewpoint}
        heart={heart}
        spokenActions={{ accessibilityActions, onAccessibilityAction }}
        onOpen={() => router.navigate(`/plans/${planId}/places/${place.id}`)}
      />
    </MovingCard>
  );
}
