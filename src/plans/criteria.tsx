import type { ReactNode } from 'react';

import { Fact } from '@/components/icon-line';
import { Column } from '@/components/layout';
import { dotted } from '@/components/wording';
import { useFormats } from '@/device/use-formats';
import { useNow } from '@/device/use-now';
import { categoryNames } from '@domain/categories';
import type { Plan } from '@domain/plan';

import { radiusWords, whenWords, type Timed } from './plan-words';
import { ZoneRemark } from './when/zone-remark';

type Props = { plan: Timed & Pick<Plan, 'locationLabel' | 'radiusKm' | 'activityTypes'> };

/** When, where and what. */
export function Criteria({ plan }: Props): ReactNode {
  const now = useNow();
  const formats = useFormats();
  return (
    <Column gap="sm">
      <Fact icon="calendar" text={whenWords(plan, now, formats)} />
      <Fact
        icon="map-pin"
        text={dotted(plan.locationLabel, `within ${radiusWords(plan.radiusKm, formats)}`)}
      />
      <Fact
        icon="tag"
        text={plan.activityTypes.map((type) => categoryNames[type].many).join(', ')}
      />
      <ZoneRemark area={plan.area} instant={plan.scheduledAt} />
    </Column>
  );
}
