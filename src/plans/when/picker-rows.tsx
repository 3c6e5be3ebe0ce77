import type { ReactNode } from 'react';

import { ListRow } from '@/components/list-row';
import { RowsPanel } from '@/components/panel';
import { useServices } from '@/device/services';
import { useFormats } from '@/device/use-formats';
import { clockWords, dateWords } from '@/places/time-words';
import { limits } from '@domain/limits';
import {
  clockOf,
  plusDays,
  utcAsWallTime,
  wallTimeAsUtc,
  withClock,
  type WallTime,
} from '@domain/wall-time';
import { resolveWallTime, wallTimeAt, type Zone } from '@domain/zone';

type Props = {
  zone: Zone;
  wallNow: WallTime;
  value: WallTime;
  onChange: (value: WallTime) => void;
};

export function PickerRows({ zone, wallNow, value, onChange }: Props): ReactNode {
  const { MomentPicker } = useServices();
  const formats = useFormats();
  const onDay = (day: WallTime, clock: string): Date =>
    new Date(resolveWallTime(zone, withClock(day, clock)).instant);

  return (
    <RowsPanel>
      <ListRow
        icon="calendar"
        title="Date"
        trailing={
          <MomentPicker
            mode="date"
            label="Date"
            text={dateWords(value, formats)}
            timeZoneName={zone.name}
            value={onDay(value, '12:00')}
            minimumDate={onDay(wallNow, '00:00')}
            maximumDate={onDay(plusDays(wallNow, limits.daysAhead), '23:59')}
            onPick={(date) => onChange(withClock(wallTimeAt(zone, date.getTime()), clockOf(value)))}
          />
        }
      />
      <ListRow
        icon="clock"
        title="Time"
        trailing={
          <MomentPicker
            mode="time"
            label="Time"
            text={clockWords(value, formats)}
            // In the plan's zone, each platform would silently move a time that the clocks skip.
            timeZoneName="UTC"
            value={new Date(wallTimeAsUtc(value))}
            onPick={(date) => onChange(withClock(value, clockOf(utcAsWallTime(date.getTime()))))}
          />
        }
      />
    </RowsPanel>
  );
}
