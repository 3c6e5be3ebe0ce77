import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { RowsPanel } from '@/components/panel';
import { ArtworkFan, typical } from '@/places/artwork-fan';

export function FirstRun(): ReactNode {
  return (
    <Column gap="sm">
      <EmptyState
        icon="layers"
        picture={
          <ArtworkFan subjects={[typical('bar'), typical('restaurant'), typical('outdoor')]} />
        }
        title="No plans yet. Start one or join a friend's."
      />
      <RowsPanel>
        <ListRow
          icon="map-pin"
          title="Pick an area"
          detail="And the kinds of place you're up for"
        />
        <ListRow
          icon="send"
          title="Share the code"
          detail="Friends swipe in private, in their own time"
        />
        <ListRow
          icon="check-circle"
          title="Get your match"
          detail="The first place that you all like"
        />
      </RowsPanel>
    </Column>
  );
}
