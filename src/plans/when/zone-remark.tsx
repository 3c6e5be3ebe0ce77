import type { ReactNode } from 'react';

import { Remark } from '@/components/icon-line';
import { useServices } from '@/device/services';
import { useFormats } from '@/device/use-formats';
import type { AreaInfo } from '@domain/place';

import { otherZoneNote } from './time-notes';

export function ZoneRemark({
  area,
  instant,
}: {
  area: AreaInfo;
  instant: number | null;
}): ReactNode {
  const { clock } = useServices();
  const formats = useFormats();
  const note =
    instant === null ? null : otherZoneNote(area, instant, clock.offsetMinutes(instant), formats);
  return note === null ? null : <Remark icon="globe" text={note} />;
}
