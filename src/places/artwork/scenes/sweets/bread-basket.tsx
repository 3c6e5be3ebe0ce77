import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { At, Bars, Box, Stroke, type Placement, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { Croissant } from '../../props/croissant';
import { Counter } from '../../settings/room';

function Baguette(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Box x={-19} y={-170} width={38} height={170} rx={19} fill={paint.crust} />
      <Stroke
        d="M-8-138l16-10M-8-110l16-10M-8-82l16-10M-8-54l16-10"
        colour={paint.butter}
        width={6}
      />
    </At>
  );
}

export function BreadBasket({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={112} ry={8} fill={paint.shade} />
      <Baguette x={-44} y={60} turn={-20} />
      <Baguette x={-20} y={54} turn={-3} />
      <Circle cx={42} cy={18} r={56} fill={paint.toast} />
      <Stroke d="M14-6l16-16M34 2l20-20M58 6l14-14" colour={paint.dough} width={6} />
      <Path d="M-108 20H108L88 100H-88z" fill={paint.wood} />
      <Bars d="M-96 50H98M-82 68H92M-86 86H88" colour={paint.dough} width={10} bar={14} gap={8} />
      <Box x={-114} y={14} width={228} height={15} rx={7} fill={paint.dough} />
      <Path d="M-70 14H20L-24 74z" fill={paint.white} />
      <Stroke d="M-56 20L-24 62 7 20" colour={colours.accent} width={3} />
      <Croissant x={78} y={124} scale={0.9} />
    </Counter>
  );
}
