import type { ReactNode } from 'react';

import { Remark } from '@/components/remark';
import { useServices } from '@/device/services';
import { useFormats } from '@/device/use-formats';
import type { AreaInfo } from '@domain/place';

import { otherZoneNote } from './time-notes';

export function useZoneNote(area: AreaInfo, instant: number | null): string | null {
  const { clock } = useServices();
  const formats = useFormats();
  return instant === null
    ? null
    : otherZoneNote(area, instant, clock.offsetMinutes(instant), formats);
}

type Props = { area: AreaInfo; instant: number | null };

export function ZoneRemark({ area, instant }: Props): ReactNode {
  const note = useZoneNote(area, instant);
  return note === null ? null : <Remark icon="globe" text={note} />;
}
