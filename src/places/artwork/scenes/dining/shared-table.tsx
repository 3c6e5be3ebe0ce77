import type { ReactElement } from 'react';

import { At, Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Basil, Tomatoes } from '../../props/garnishes';
import { Bowl, BreadPlate, Greens, LemonWater, Plate } from '../../props/tableware';
import { Cloth } from '../../settings/tabletop';

export function SharedTable({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <>
      <Cloth seed={seed} colours={colours} />
      <At turn={pick(seed, 'turn', [0, 180])} flip={pick(seed, 'flip', [false, true])}>
        <Plate x={-92} y={-146} scale={0.58} colour={colours.accent} />
        <Plate x={92} y={146} scale={0.58} colour={colours.accent} />
        <Plate x={-212} y={10} scale={0.58} colour={colours.accent} />
        <Plate x={212} y={-10} scale={0.58} colour={colours.accent} />
        <Stroke d="M-70-16h-20v32h20M70-16h20v32H70" colour={colours.accent} width={9} />
        <Bowl scale={1.75} colour={colours.accent} filling={paint.yolk}>
          <Dots at="-18,-12 12,-20 22,8 -4,22 -22,10" colour={paint.orange} size={13} />
          <Dots at="-6,-26 26,-8 12,24 -28,-2 -14,24" colour={paint.white} size={3} />
        </Bowl>
        <Tomatoes at="-12,-34 26,30 -30,14" />
        <Basil x={6} y={0} scale={0.8} />
        <Greens x={96} y={-92} />
        <BreadPlate x={-98} y={92} turn={-30} />
        <LemonWater x={20} y={-152} scale={0.85} />
        <Bowl x={-20} y={152} scale={0.62} colour={paint.glass} filling={paint.wine} />
      </At>
    </>
  );
}
