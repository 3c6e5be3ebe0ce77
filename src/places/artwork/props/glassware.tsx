import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { At, Box, Dots, Stroke, type Placement } from '../canvas';
import { paint } from '../colours';

// Everything here is seen from the side, and placed by the middle of its foot.

export function WineGlass({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Path
        d="M-24-124h48C40-80 26-56 3-52V-7l21 4v3h-48v-3l21-4V-52C-26-56-40-80-24-124z"
        fill={paint.glass}
      />
      <Path d="M-26-96h52C27-72 16-58 0-58S-27-72-26-96z" fill={colour} />
      <Stroke d="M-18-88q0 14 8 20" colour={paint.glass} width={3.5} />
    </At>
  );
}

export function Bottle({
  colour,
  label,
  ...placement
}: Placement & { colour: string; label: string }): ReactElement {
  return (
    <At {...placement}>
      <Path
        d="M-9-190H9v44c0 16 19 20 19 44V-8q0 8-8 8h-40q-8 0-8-8v-94c0-24 19-28 19-44z"
        fill={colour}
      />
      <Box x={-28} y={-88} width={56} height={60} fill={paint.white} />
      <Path d="M-10-192h20v32h-20zM-13-58a13 13 0 1 1 26 0a13 13 0 1 1-26 0z" fill={label} />
      <Stroke d="M-19-100q0-12 8-21" colour={paint.glass} width={4} />
    </At>
  );
}

export function Pint({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Path d="M-40-136h80L30-6q0 6-7 6h-46q-7 0-7-6z" fill={paint.glass} />
      <Path d="M-35-126h70L26-12h-52z" fill={colour} />
      <Path
        d="M-40-120c-12-14-2-32 14-28c6-14 26-14 32-4c14-10 28-2 28 8c14 2 14 18 6 24H22v14a7 7 0 0 1-14 0v-14z"
        fill={paint.white}
      />
      <Stroke d="M-23-104l5 76" colour={paint.glass} width={5} />
      <Dots at="6,-36 14,-58 0,-70 12,-84" colour={paint.glass} size={6} />
    </At>
  );
}

export function Cup({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Stroke d="M48-68c42-8 38 42-8 42" colour={colour} width={10} />
      <Path d="M-58-84H58C58-34 40-8 18-8h-36C-40-8-58-34-58-84z" fill={colour} />
      <Path d="M-57-66H57l-2 10H-55z" fill={paint.glass} />
      <Ellipse cy={-84} rx={58} ry={12} fill={paint.white} />
      <Ellipse cy={-83} rx={50} ry={8} fill={paint.cocoa} />
      <Path d="M-80-11H80Q72 0 48 0h-96Q-72 0-80-11z" fill={paint.white} />
    </At>
  );
}

export function Candle(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Circle cy={-122} r={30} fill={paint.lamplight} />
      <Path
        d="M0-142q16 22 0 32q-16-10 0-32zM-13-34h26l-9 10v14l17 10h-42l17-10v-14z"
        fill={paint.yolk}
      />
      <Box x={-8} y={-106} width={16} height={72} rx={3} fill={paint.white} />
    </At>
  );
}
