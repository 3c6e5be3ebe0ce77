import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Box, Dots, Stroke, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { pick } from '../../pick';
import { Basil, CitrusWheel, Sprig } from '../../props/garnishes';
import { Board } from '../../props/tableware';
import { Tabletop } from '../../settings/tabletop';

export function ChoppingBoard({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <Tabletop seed={seed} colours={colours}>
      <At turn={pick(seed, 'turn', [-9, 7])}>
        <Board />
        <Sprig x={32} y={-44} turn={84} scale={0.85} colour={paint.leaf} />
        <Path d="M-98-38L26-60q18 14 4 32z" fill={paint.orange} />
        <Stroke d="M-40-46v6M-12-40v7M6-54v8" colour={paint.toast} width={2.5} />
        <Circle cx={-70} cy={8} r={29} fill={paint.tomato} />
        <Path d="M-70 8l-14-8 11 0 3-12 4 12 12-1-10 9 4 12-10-7-11 7z" fill={paint.pine} />
        <CitrusWheel x={-10} y={6} scale={1.1} colour={paint.yolk} />
        <Basil x={66} y={8} />
        <Path d="M-98 42H34v28H-40Q-80 68-98 42z" fill={paint.white} />
        <Box x={32} y={42} width={72} height={18} rx={8} fill={paint.cocoa} />
        <Dots at="50,51 68,51 86,51" colour={paint.cream} size={5} />
      </At>
    </Tabletop>
  );
}
