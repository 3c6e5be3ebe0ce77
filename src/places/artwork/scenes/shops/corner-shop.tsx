import type { ReactElement } from 'react';

import type { SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Parcel } from '../../props/parcel';
import { Blossom } from '../../props/plants';
import { Shopfront } from '../../settings/shopfront';

export function CornerShop({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Shopfront seed={seed} colours={colours} sign={<Blossom colour={paint.white} />}>
      <Parcel x={-34} scale={1.15} colour={colours.accent} />
      <Parcel x={30} scale={0.85} colour={colours.deep} />
    </Shopfront>
  );
}
