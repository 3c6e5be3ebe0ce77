import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/chip';
import { Remark } from '@/components/remark';
import { Problem } from '@/components/input';
import { Column, Row } from '@/components/layout';
import { Chevron, ListRow } from '@/components/list-row';
import { RowsPanel } from '@/components/panel';
import { useFormats } from '@/device/use-formats';
import { useNow } from '@/device/use-now';
import type { AreaInfo } from '@domain/place';
import type { WallTime } from '@domain/wall-time';
import { resolveWallTime, wallTimeAt } from '@domain/zone';

import { PickerRows } from './picker-rows';
import { quickPicks, suggestedTime } from './quick-picks';
import { clockChangeNote, timeProblem } from './time-notes';
import { ZoneRemark } from './zone-remark';

type Props = {
  area: AreaInfo;
  value: WallTime | null;
  /** What the form found on saving, which can be ahead of this control's own clock. */
  problem: string | undefined;
  onChange: (value: WallTime | null) => void;
};

export function TimeChooser({ area, value, problem, onChange }: Props): ReactNode {
  const now = useNow();
  const formats = useFormats();
  const { zone } = area;
  const wallNow = wallTimeAt(zone, now);
  const shownProblem = problem ?? timeProblem(zone, value, now);
  const clockChange = value && clockChangeNote(zone, value, formats);

  // On a Thursday, Tomorrow and Friday night are the same time. The one that was tapped shows it.
  const [tapped, setTapped] = useState<string | null>(null);
  const picks = [{ label: 'Any time', wallTime: null }, ...quickPicks(wallNow)];
  const matching = picks.filter((pick) => pick.wallTime === value);
  const chosen = matching.find((pick) => pick.label === tapped) ?? matching[0];

  return (
    <Column gap="md">
      <Row wrap role="radiogroup">
        {picks.map((pick) => (
          <Chip
            key={pick.label}
            role="radio"
            label={pick.label}
            chosen={pick === chosen}
            onPress={() => {
              setTapped(pick.label);
              onChange(pick.wallTime);
            }}
          />
        ))}
      </Row>
      {value === null ? (
        <RowsPanel>
          <ListRow
            icon="calendar"
            title="Pick a date and time"
            trailing={<Chevron />}
            onPress={() => onChange(suggestedTime(wallNow))}
          />
        </RowsPanel>
      ) : (
        <>
          <PickerRows zone={zone} wallNow={wallNow} value={value} onChange={onChange} />
          {shownProblem ? <Problem message={shownProblem} /> : null}
          {clockChange ? <Remark icon="alert-triangle" color="caution" text={clockChange} /> : null}
          <ZoneRemark area={area} instant={resolveWallTime(zone, value).instant} />
        </>
      )}
    </Column>
  );
}
