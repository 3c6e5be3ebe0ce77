import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Bars, Dots, Stroke, type Placement, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Bowl } from '../../props/tableware';
import { Tabletop } from '../../settings/tabletop';

/** Cut on the diagonal, with its filling towards the middle of the plate. */
function Half(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Path d="M-88 30L0-58 88 30z" fill={paint.crust} />
      <Stroke d="M-78 26H78" colour={paint.white} width={7} />
      <Stroke d="M-80 16q13 7 27 0t26 0t27 0t27 0t26 0t27 0" colour={paint.pink} width={11} />
      <Bars d="M-76 7H78" colour={paint.tomato} width={11} bar={44} gap={10} />
      <Stroke
        d="M-84-2q10 8 21 0t21 0t21 0t21 0t21 0t21 0t21 0t21 0"
        colour={paint.leaf}
        width={10}
      />
      <Path d="M-10-8H50L20 16z" fill={paint.yolk} />
      <Stroke d="M-82-12L0-92 82-12" colour={paint.crust} width={12} />
      <Path d="M-84-6L0-88 84-6z" fill={paint.white} />
      <Dots at="-30,-26 -4,-54 10,-28 36,-22 -10,-18" colour={paint.dough} size={5} />
    </At>
  );
}

export function Sandwich({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Tabletop seed={seed} colours={colours}>
      <Bowl scale={2.85} colour={paint.white} filling={colours.deep} />
      <At turn={pick(seed, 'turn', [-18, 14])}>
        <Half x={-12} y={-14} />
        <Half x={2} y={40} />
      </At>
    </Tabletop>
  );
}
