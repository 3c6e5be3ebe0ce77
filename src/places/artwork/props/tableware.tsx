import type { ReactElement, ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Box, Dots, Stroke, type Placement } from '../canvas';
import { paint } from '../colours';
import { CitrusWheel } from './garnishes';

// Everything here is seen from above.

export function Plate({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Circle cx={5} cy={8} r={107} fill={paint.shade} />
      <Circle r={106} fill={paint.white} />
      <Circle r={98} fill="none" stroke={colour} strokeWidth={2.5} />
      <Circle r={80} fill={paint.cream} />
    </At>
  );
}

export function Bowl({
  colour,
  filling,
  children,
  ...placement
}: Placement & { colour: string; filling: string; children?: ReactNode }): ReactElement {
  return (
    <At {...placement}>
      <Circle cx={3} cy={5} r={45} fill={paint.shade} />
      <Circle r={44} fill={colour} />
      <Circle r={36} fill={filling} />
      {children}
    </At>
  );
}

export function Cutlery(): ReactElement {
  return (
    <>
      <Stroke d="M-134-72v28q0 12 9 12t9-12v-28M-125-72v40" colour={paint.white} width={3.5} />
      <Path
        d="M-127-34h4l3 104a5 5 0 0 1-10 0zM120-76q17 14 15 78l-8 6 2 62a5 5 0 0 1-10 0z"
        fill={paint.white}
      />
    </>
  );
}

export function Chopsticks({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Path d="M-6-100h3l-2 200h-7zM3-100h3l8 200H7z" fill={colour} />
    </At>
  );
}

export function BreadPlate(placement: Placement): ReactElement {
  return (
    <Bowl {...placement} colour={paint.white} filling={paint.cream}>
      <Box x={-29} y={-17} width={58} height={34} rx={17} fill={paint.crust} />
      <Stroke d="M-16 7l7-14M-3 8l7-16M10 7l7-14" colour={paint.butter} width={4} />
    </Bowl>
  );
}

export function Greens(placement: Placement): ReactElement {
  return (
    <Bowl {...placement} colour={paint.white} filling={paint.pine}>
      <Dots at="-16,-12 14,-15 18,12 -12,17" colour={paint.leaf} size={28} />
      <Dots at="0,0 -20,4 6,22 2,-22" colour={paint.lime} size={18} />
      <Dots at="-12,-10 17,-2 -4,15" colour={paint.tomato} size={11} />
    </Bowl>
  );
}

export function LemonWater(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Circle cx={3} cy={5} r={33} fill={paint.faintShade} />
      <Circle r={32} fill={paint.glass} />
      <Circle r={26} fill={paint.glass} />
      <CitrusWheel x={4} y={-3} scale={0.85} colour={paint.yolk} />
    </At>
  );
}

export function Board(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Box x={-115} y={-74} width={240} height={164} rx={22} fill={paint.shade} />
      <Box x={-120} y={-82} width={240} height={164} rx={22} fill={paint.dough} />
      <Stroke d="M-100-62H20M50-62h48M-100 64h50M-20 64H98" colour={paint.faintShade} width={3} />
    </At>
  );
}
