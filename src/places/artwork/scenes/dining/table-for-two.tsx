import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import type { SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { BistroTable, Chair } from '../../props/furniture';
import { Bottle, WineGlass } from '../../props/glassware';
import { Pendant } from '../../props/overhead';
import { PottedPlant } from '../../props/plants';
import { Room } from '../../settings/room';

export function TableForTwo({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Room seed={seed} colours={colours}>
      <Path d="M-30-104H30L104 100H-104z" fill={paint.lamplight} />
      <Pendant y={-104} scale={1.4} colour={colours.accent} />
      <Ellipse cy={112} rx={140} ry={9} fill={paint.shade} />
      <Chair x={-104} y={110} scale={1.25} colour={colours.trim} />
      <Chair x={104} y={110} scale={1.25} flip colour={colours.trim} />
      <BistroTable y={110} scale={1.3} colour={colours.accent} />
      <Bottle y={4} scale={0.4} colour={paint.pine} label={colours.accent} />
      <WineGlass x={-40} y={4} scale={0.42} colour={paint.wine} />
      <WineGlass x={40} y={4} scale={0.42} colour={paint.wine} />
      <PottedPlant x={-222} y={104} scale={1.4} colour={paint.white} />
      <PottedPlant x={222} y={104} scale={1.4} colour={paint.white} />
    </Room>
  );
}
