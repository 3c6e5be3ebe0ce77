import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Basil } from '../../props/garnishes';
import { Bowl } from '../../props/tableware';
import { Tabletop } from '../../settings/tabletop';

export function PizzaSlice({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Tabletop seed={seed} colours={colours}>
      <Bowl scale={2.65} colour={paint.white} filling={colours.accent} />
      <At y={4} turn={pick(seed, 'turn', [-28, 22, 40])}>
        <Path d="M-68-62Q0-92 68-62L0 104z" fill={paint.tomato} />
        <Path
          d="M-60-46Q0-70 60-46L44-4v24a8 8 0 0 1-14 10L0 104-24 44a8 8 0 0 1-14-6V8z"
          fill={paint.butter}
        />
        <Stroke d="M-64-68Q0-98 64-68" colour={paint.crust} width={24} />
        <Dots at="-24,-30 22,-12 -6,32" colour={paint.tomato} size={29} />
        <Dots at="10,-44 -20,4 2,66 38,-40" colour={paint.charcoal} size={8} />
        <Basil x={10} y={10} scale={0.45} />
      </At>
    </Tabletop>
  );
}
