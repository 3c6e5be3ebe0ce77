import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { useShare } from '@/components/outside';
import { useFormats } from '@/device/use-formats';
import { showRouteTo } from '@/places/show-route';
import type { Place } from '@domain/place';

import type { PlanProps } from '../with-plan';
import { CalendarButton } from './calendar-button';
import { matchMessage } from './match-words';

const kindsByGround = {
  page: { main: 'filled', other: 'quiet' },
  celebration: { main: 'bright', other: 'shaded' },
} as const;

type Props = PlanProps & { place: Place; ground: keyof typeof kindsByGround };

export function MatchActions({ plan, place, ground }: Props): ReactNode {
  const share = useShare();
  const formats = useFormats();
  const kinds = kindsByGround[ground];
  return (
    <Column gap="sm">
      <Button
        kind={kinds.main}
        icon="navigation"
        label="Directions"
        onPress={() => showRouteTo(place)}
      />
      <Row wrap>
        <Button
          grow
          kind={kinds.other}
          icon="share"
          label="Share"
          onPress={() => share(matchMessage(plan, place, formats))}
        />
        <CalendarButton plan={plan} place={place} kind={kinds.other} />
      </Row>
    </Column>
  );
}
