import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { At, Bars, Stroke, type Placement, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { Steam } from '../../props/flourishes';
import { Counter } from '../../settings/room';

function Dumpling(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Path d="M-42 0C-54-36-20-52-8-66q8 5 16 0C20-52 54-36 42 0z" fill={paint.white} />
      <Stroke d="M-6-56q-14 12-18 26M0-54v26M6-56q14 12 18 26" colour={paint.dough} width={3} />
    </At>
  );
}

export function Dumplings({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={122} ry={8} fill={paint.shade} />
      <Ellipse cy={10} rx={116} ry={16} fill={paint.toast} />
      <Dumpling y={24} scale={1.35} />
      <Dumpling x={-62} y={26} />
      <Dumpling x={62} y={26} />
      <Path d="M-116 10Q0 36 116 10V88Q0 114-116 88z" fill={paint.dough} />
      <Stroke d="M-114 22Q0 48 114 22M-114 78Q0 104 114 78" colour={paint.crust} width={6} />
      <Bars d="M-106 52Q0 76 110 51" colour={paint.crust} width={22} bar={4} gap={14} />
      <Steam y={-76} />
    </Counter>
  );
}
