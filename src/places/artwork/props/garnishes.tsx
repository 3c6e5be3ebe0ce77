import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Dots, Stroke, type Placement } from '../canvas';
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

export function Basil(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Path d="M0 0C-8-20-28-18-36-10C-30 6-12 10 0 0z" fill={paint.pine} />
      <Path
        d="M0 0C-2-20 14-30 28-28C30-12 18 2 0 0zM0 0C14 0 20 10 18 20C6 20-2 12 0 0z"
        fill={paint.leaf}
      />
    </At>
  );
}

/** Placed by the foot of its stem. */
export function Sprig({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Stroke d="M0 0V-60" colour={colour} width={2.5} />
      <Path
        d="M0-56q-11-13 0-26q11 13 0 26zM0-40q-18-2-19-20q18 2 19 20zM0-40q18-2 19-20q-18 2-19 20zM0-18q-20-2-22-21q20 2 22 21zM0-18q20-2 22-21q-20 2-22 21z"
        fill={colour}
      />
    </At>
  );
}

export function Tomatoes({ at }: { at: string }): ReactElement {
  return (
    <>
      <Dots at={at} colour={paint.tomato} size={22} />
      <At x={-3} y={-4}>
        <Dots at={at} colour={paint.glass} size={6} />
      </At>
    </>
  );
}
