import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { At, Stroke, type Placement, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Plate } from '../../props/tableware';
import { Cloth } from '../../settings/tabletop';

function Doughnut({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Circle r={35} fill="none" stroke={paint.crust} strokeWidth={40} />
      <Circle r={34} fill="none" stroke={colour} strokeWidth={29} />
      <Stroke d="M-34-16l5-6M10-38l7 2M34 10l2 7M-14 34l-7-3" colour={paint.white} width={4} />
      <Stroke d="M-14-34l6 2M32-20l3 6M14 34l6-4M-38 10l4 6" colour={paint.water} width={4} />
    </At>
  );
}

export function Doughnuts({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <>
      <Cloth seed={seed} colours={colours} />
      <Plate scale={1.26} colour={colours.accent} />
      <At turn={pick(seed, 'turn', [0, 50, 170])}>
        <Doughnut y={-62} colour={paint.pink} />
        <Doughnut x={-55} y={33} turn={40} colour={paint.cocoa} />
        <Doughnut x={55} y={33} turn={80} colour={paint.butter} />
      </At>
    </>
  );
}
