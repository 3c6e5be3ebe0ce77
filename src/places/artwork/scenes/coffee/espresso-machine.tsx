import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Box, Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Cup } from '../../props/glassware';
import { Counter } from '../../settings/room';

export function EspressoMachine({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Cup x={-48} y={-74} scale={0.36} colour={paint.white} />
      <Cup x={20} y={-74} scale={0.36} colour={colours.trim} />
      <Box x={-96} y={-20} width={192} height={110} fill={paint.charcoal} />
      <Box x={-112} y={-76} width={224} height={70} rx={16} fill={colours.accent} />
      <Dots at="-68,-41" colour={paint.white} size={36} />
      <Stroke d="M-68-41l8-9" colour={paint.tomato} width={3} />
      <Dots at="20,-41 48,-41 76,-41" colour={colours.trim} size={15} />
      <Path d="M-30-6h60v16l-12 14h-36l-12-14zM-112 84h224v18H-112z" fill={paint.steel} />
      <Stroke d="M30 8h44" colour={paint.wood} width={11} />
      <Stroke d="M104-6v20l20 44" colour={paint.steel} width={5} />
      <Stroke d="M0 26V48" colour={paint.crust} width={4} />
      <Cup y={84} scale={0.45} colour={paint.white} />
    </Counter>
  );
}
