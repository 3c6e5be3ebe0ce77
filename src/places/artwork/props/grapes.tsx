import type { ReactElement } from 'react';

import { At, Dots, type Placement } from '../canvas';
import { paint } from '../colours';
import { Basil } from './garnishes';

export function Grapes(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Basil y={-34} scale={1.1} />
      <Dots at="-30,-20 -8,-24 14,-24 32,-16 -10,20 12,20" colour="#6B3A86" size={25} />
      <Dots at="-20,0 2,-2 24,2 0,40" colour="#8B55A6" size={25} />
      <Dots at="-24,-4 -2,-6 20,-2 -4,36" colour={paint.glass} size={6} />
    </At>
  );
}
