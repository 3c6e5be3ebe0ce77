import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Box, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Sparkles } from '../../props/flourishes';
import { Stage } from '../../settings/stage';

export function Jewels({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Stage seed={seed} colours={colours}>
      <Box x={-92} y={76} width={184} height={40} rx={20} fill={colours.accent} />
      <Circle cy={26} r={58} fill="none" stroke={paint.yolk} strokeWidth={17} />
      <Path d="M-34-104h68l24 30L0-22-58-74z" fill="#9ADCEB" />
      <Path d="M-34-104l12 30h-36zM0-104l22 30h-44zM34-104l24 30H22z" fill={paint.white} />
      <Path d="M-22-74h44L0-22z" fill={paint.water} />
      <Sparkles x={84} y={-84} scale={1.2} />
    </Stage>
  );
}
