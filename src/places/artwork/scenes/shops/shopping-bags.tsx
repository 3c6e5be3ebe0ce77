import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Bars, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Blossom } from '../../props/plants';
import { Counter } from '../../settings/room';

export function ShoppingBags({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={104} rx={134} ry={8} fill={paint.shade} />
      <Stroke d="M-70-40v-24a30 32 0 0 1 60 0v24" colour={paint.white} width={6} />
      <Path d="M-104-52H24l10 152h-148z" fill={colours.accent} />
      <Blossom x={-44} y={22} scale={1.7} colour={paint.white} />
      <Path d="M24 4l10-34 22 18 22-24 14 24 18-10 4 28z" fill={colours.trim} />
      <Path d="M14 0H118l8 108H6z" fill={paint.white} />
      <Bars d="M66 34v60" colour={colours.trim} width={104} bar={10} gap={12} />
      <Stroke d="M44 12a22 26 0 0 0 44 0" colour={paint.charcoal} width={5} />
    </Counter>
  );
}
