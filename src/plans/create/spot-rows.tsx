import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowsPanel } from '@/components/panel';
import type { Spot } from '@domain/place';

const icons: Record<Spot['kind'], IconName> = {
  area: 'map',
  town: 'map',
  neighbourhood: 'compass',
  street: 'corner-up-right',
  address: 'home',
  venue: 'map-pin',
};

export type SpotChoice = { chosen: Spot | null; onChoose: (spot: Spot) => void };

function keyOf({ kind, label, lat, lng }: Spot): string {
  return [kind, label, lat, lng].join();
}

export function SpotRows({ spots, chosen, onChoose }: SpotChoice & { spots: Spot[] }): ReactNode {
  return (
    <RowsPanel>
      {spots.map((spot) => {
        const isChosen = chosen !== null && keyOf(chosen) === keyOf(spot);
        return (
          <ListRow
            key={keyOf(spot)}
            role="radio"
            aria-checked={isChosen}
            icon={icons[spot.kind]}
            title={spot.label}
            detail={spot.detail}
            trailing={isChosen && <Icon name="check" color="brand" />}
            onPress={() => onChoose(spot)}
          />
        );
      })}
    </RowsPanel>
  );
}
