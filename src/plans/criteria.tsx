import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { dotted } from '@/components/wording';
import { useFormats } from '@/device/use-formats';
import { useNow } from '@/device/use-now';
import { categoryNames } from '@domain/categories';
import type { Plan, Timed } from '@domain/plan';

import { radiusWords, whenWords } from './plan-words';
import { useZoneNote } from './when/zone-remark';

type FactProps = { icon: IconName; text: string; note?: string | null };

function Fact({ icon, text, note }: FactProps): ReactNode {
  return (
    <Row gap="md">
      <Icon name={icon} color="secondary" />
      <Column fill>
        <AppText>{text}</AppText>
        {note ? (
          <AppText variant="detail" color="secondary">
            {note}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}

type Props = { plan: Timed & Pick<Plan, 'locationLabel' | 'radiusKm' | 'activityTypes'> };

/** When, where and what. */
export function Criteria({ plan }: Props): ReactNode {
  const now = useNow();
  const formats = useFormats();
  const zoneNote = useZoneNote(plan.area, plan.scheduledAt);
  return (
    <Column gap="sm">
      <Fact icon="calendar" text={whenWords(plan, now, formats)} note={zoneNote} />
      <Fact
        icon="map-pin"
        text={dotted(plan.locationLabel, `within ${radiusWords(plan.radiusKm, formats)}`)}
      />
      <Fact
        icon="tag"
        text={plan.activityTypes.map((type) => categoryNames[type].many).join(', ')}
      />
    </Column>
  );
}
