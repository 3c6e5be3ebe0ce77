import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/layout';
import { Panel } from '@/components/panel';
import { defineLook } from '@/theme/look';
import { corners, space } from '@/theme/measures';
import type { WeekHours } from '@domain/hours';
import { weekdayOf } from '@domain/wall-time';

import type { Viewpoint } from './place-words';
import { weekTable } from './week-table';

/** The week's hours, with today or the plan's day marked. */
export function WeekPanel({
  hours,
  viewpoint,
}: {
  hours: WeekHours;
  viewpoint: Viewpoint;
}): ReactNode {
  const styles = useLook();
  const { visit, formats } = viewpoint;
  const mark = visit.planned ? "the plan's day" : 'today';

  return (
    <Panel>
      <Column style={styles.table}>
        {weekTable(hours, formats).map(({ day, lines }, weekday) => {
          const marked = weekday === weekdayOf(visit.at);
          const text = marked ? ({ variant: 'strong', color: 'brand' } as const) : {};
          return (
            <Row
              key={day}
              wrap
              accessible
              role="group"
              aria-label={`${day}${marked ? `, ${mark}` : ''}: ${lines.join(', ')}`}
              style={[styles.day, marked && styles.marked]}
            >
              <AppText {...text}>{day}</AppText>
              <AppText {...text} style={styles.hours}>
                {lines.join('\n')}
              </AppText>
            </Row>
          );
        })}
      </Column>
    </Panel>
  );
}

const useLook = defineLook((colors) => ({
  table: { margin: -space.sm },
  day: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: space.sm,
    borderRadius: corners.input,
  },
  marked: { backgroundColor: colors.brandWash },
  hours: { textAlign: 'right' },
}));
