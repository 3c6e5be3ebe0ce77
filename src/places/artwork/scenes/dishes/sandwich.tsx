import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { At, Bars, Box, Stroke, type Placement, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Counter } from '../../settings/room';

function Half(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Box x={-96} y={-20} width={192} height={20} rx={9} fill={paint.crust} />
      <Stroke d="M-92-26q15 8 30 0t31 0t31 0t31 0t31 0t30 0" colour={paint.pink} width={11} />
      <Path d="M-94-40H94v8H48L28-16 6-32H-94z" fill={paint.yolk} />
      <Bars d="M-86-45H88" colour={paint.tomato} width={11} bar={52} gap={8} />
      <Stroke
        d="M-96-54q12 9 24 0t24 0t24 0t24 0t24 0t24 0t24 0t24 0"
        colour={paint.leaf}
        width={10}
      />
      <Box x={-96} y={-80} width={192} height={23} rx={10} fill={paint.crust} />
      <Stroke d="M-84-69H84M-84-10H84" colour={paint.dough} width={10} />
    </At>
  );
}

export function Sandwich({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={100} rx={128} ry={11} fill={paint.white} />
      <Half x={-4} y={98} />
      <Half x={4} y={18} turn={-3} flip />
      <Stroke d="M6-60l4-50" colour={paint.cream} width={3.5} />
      <Ellipse cx={8} cy={-86} rx={11} ry={13} fill={paint.lime} />
      <Circle cx={9} cy={-90} r={4} fill={paint.tomato} />
    </Counter>
  );
}
