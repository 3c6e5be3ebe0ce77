import type { ReactElement } from 'react';

import type { SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Cup } from '../../props/glassware';
import { PottedPlant } from '../../props/plants';
import { Shopfront } from '../../settings/shopfront';

export function CoffeeHouse({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Shopfront
      seed={seed}
      colours={colours}
      sign={<Cup y={18} scale={0.38} colour={paint.white} />}
    >
      <Cup x={-34} scale={0.44} colour={colours.deep} />
      <PottedPlant x={38} scale={0.7} colour={colours.accent} />
    </Shopfront>
  );
}
