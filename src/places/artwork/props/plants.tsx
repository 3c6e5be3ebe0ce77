import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Box, Dots, Stroke, type Placement } from '../canvas';
import { paint } from '../colours';

// Everything here is placed by the middle of its foot.

export function PottedPlant({
  colour,
  ...placement
}: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Path
        d="M0-30C-26-36-38-58-36-78C-14-72-2-52 0-30C26-36 38-58 36-78C14-72 2-52 0-30z"
        fill={paint.pine}
      />
      <Path d="M0-30C-18-54-14-84 0-102C14-84 18-54 0-30z" fill={paint.leaf} />
      <Path d="M-23-36h46v9h-3L15 0h-30l-5-27h-3z" fill={colour} />
    </At>
  );
}

export function Blossom({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Dots at="0,-11 10.5,-3.5 6.5,9 -6.5,9 -10.5,-3.5" colour={colour} size={17} />
      <Circle r={6} fill={paint.yolk} />
    </At>
  );
}

export function Tree({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Dots at="0,-128 -30,-92 30,-90" colour={colour} size={76} />
      <Dots at="-12,-140 -42,-100" colour={paint.sheen} size={36} />
      <Stroke d="M0-3V-96M0-56l-20-22M0-68l18-18" colour={paint.cocoa} width={8} />
    </At>
  );
}

export function Fir({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Box x={-4} y={-20} width={8} height={20} fill={paint.cocoa} />
      <Path d="M0-124l24 42H13l21 34H20l22 34h-84l22-34h-14l21-34h-11z" fill={colour} />
    </At>
  );
}

export function Shrub({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Path d="M-48 0a22 22 0 0 1 18-30a28 28 0 0 1 54-4A24 24 0 0 1 48 0z" fill={colour} />
    </At>
  );
}
