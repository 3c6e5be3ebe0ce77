import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Dots, Stroke, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { Steam } from '../../props/flourishes';
import { CitrusWheel } from '../../props/garnishes';
import { Counter } from '../../settings/room';

export function RoastChicken({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={124} ry={8} fill={paint.shade} />
      <Path d="M-100 82C-112 0-50-36 6-28C60-20 92 30 88 82z" fill={paint.toast} />
      <Stroke d="M-76 26q12-30 44-36" colour={paint.sheen} width={9} />
      <Stroke d="M56 14L96-22" colour={paint.white} width={12} />
      <Dots at="94,-32 106,-20" colour={paint.white} size={17} />
      <Path d="M-30 56C-36 10 30 0 62-2l12 14C64 50 40 84 0 82Q-26 78-30 56z" fill={paint.crust} />
      <Dots at="4,40 22,30 18,52 38,36" colour={paint.toast} size={4} />
      <Dots at="-106,76 -84,80 84,80 106,76" colour={paint.leaf} size={28} />
      <CitrusWheel x={-56} y={76} colour={paint.yolk} />
      <Path d="M-132 82h264q-8 20-34 20H-98q-26 0-34-20z" fill={paint.white} />
      <Steam x={-14} y={-48} />
    </Counter>
  );
}
