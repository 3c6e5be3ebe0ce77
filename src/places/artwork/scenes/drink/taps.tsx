import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Box, Stroke, type Placement, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Pint } from '../../props/glassware';
import { Counter } from '../../settings/room';

function Tap({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Path d="M-6-18l-6-50q12-12 24 0L6-18z" fill={colour} />
      <Box x={-7} y={-20} width={14} height={48} rx={5} fill={paint.steel} />
      <Circle r={13} fill={paint.white} />
      <Circle r={6} fill={colour} />
    </At>
  );
}

export function Taps({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Stroke d="M-116 92V-20q0-22 22-22H94q22 0 22 22V92" colour={paint.crust} width={18} />
      <Stroke d="M-119 80V-20q0-25 25-25" colour={paint.glass} width={4} />
      <Path d="M-134 90h36v12h-36zM98 90h36v12H98z" fill={paint.toast} />
      <Stroke d="M0-14V20" colour={paint.yolk} width={6} />
      <Tap x={-62} y={-42} colour={colours.accent} />
      <Tap y={-42} colour={paint.cream} />
      <Tap x={62} y={-42} colour={colours.trim} />
      <Pint y={102} scale={0.62} colour={paint.yolk} />
      <Pint x={62} y={102} scale={0.5} colour={paint.toast} />
    </Counter>
  );
}
