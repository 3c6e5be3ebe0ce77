import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { At, Stroke, type Placement } from '../canvas';
import { paint } from '../colours';

export function CitrusWheel({
  colour,
  ...placement
}: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Circle r={20} fill={colour} />
      <Circle r={17} fill={paint.white} />
      <Circle r={14.5} fill={colour} />
      <Stroke d="M-15 0h30M-8-13L8 13M8-13L-8 13" colour={paint.white} width={1.6} />
    </At>
  );
}
