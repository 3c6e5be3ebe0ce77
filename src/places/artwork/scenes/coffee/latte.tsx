import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { At, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Croissant } from '../../props/croissant';
import { Bowl, LemonWater, Plate } from '../../props/tableware';
import { Cloth } from '../../settings/tabletop';

export function Latte({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <>
      <Cloth seed={seed} colours={colours} />
      <Plate scale={1.04} colour={colours.accent} />
      <At turn={pick(seed, 'turn', [-20, 24])}>
        <Stroke d="M70 0h42" colour={colours.accent} width={24} />
        <Bowl scale={1.8} colour={colours.accent} filling={paint.toast} />
        <Circle r={62} fill="none" stroke={paint.wood} strokeWidth={6} />
        <Path d="M0 44C-70 0-34-56 0-24C34-56 70 0 0 44z" fill={paint.white} />
        <Stroke d="M0 26C-42-2-22-32 0-8C22-32 42-2 0 26" colour={paint.crust} width={3} />
      </At>
      <At x={-118} y={96} turn={-34}>
        <Ellipse cy={-34} rx={13} ry={19} fill={paint.white} />
        <Stroke d="M0-20V56" colour={paint.white} width={7} />
      </At>
      <LemonWater x={112} y={-146} />
      <Croissant x={256} y={50} scale={0.8} turn={-30} />
      <Croissant x={-116} y={-128} turn={-34} scale={0.8} />
      <Stroke
        d="M84 142l6-4M112 128l3 6M110 158l7 2M-220 10l6-4M-200 36l3 6"
        colour={paint.cocoa}
        width={13}
      />
    </>
  );
}
