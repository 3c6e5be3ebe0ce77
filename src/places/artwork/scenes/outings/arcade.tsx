import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Box, Dots, Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Stage } from '../../settings/stage';

export function Arcade({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Stage seed={seed} colours={colours}>
      <Path d="M-68-116H68V10l16 30v14H68v62H-68V54h-16V40l16-30z" fill={colours.accent} />
      <Box x={-56} y={-106} width={112} height={24} rx={5} fill={paint.butter} />
      <Box x={-56} y={-72} width={112} height={78} rx={8} fill={paint.charcoal} />
      <Path d="M-18-58h36v8h8v24h-8v8h-8v-8h-20v8h-8v-8h-8v-24h8z" fill={paint.lime} />
      <Path d="M-14-46h8v9h-8zM6-46h8v9H6zM-22 70h44v34h-44z" fill={paint.charcoal} />
      <Path d="M-84 40H84v14H-84z" fill={paint.shade} />
      <Stroke d="M-36 30V10M-8 80v14M8 80v14" colour={paint.white} width={5} />
      <Dots at="-36,8 18,26 44,26" colour={colours.trim} size={16} />
    </Stage>
  );
}
