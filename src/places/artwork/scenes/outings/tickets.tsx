import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Bars, Stroke, type Placement, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Stage } from '../../settings/stage';

function Ticket({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Path d="M-110-52H110v36a16 16 0 0 0 0 32v36H-110V16a16 16 0 0 0 0-32z" fill={colour} />
      <Bars d="M56-48V52" colour={paint.shade} width={4} bar={8} gap={6} />
      <Stroke d="M-80-36H40v72H-80z" colour={paint.white} width={3} />
      <Path d="M-20-24l7 16 18 2-13 12 3 17-15-9-15 9 3-17-13-12 18-2z" fill={paint.white} />
    </At>
  );
}

export function Tickets({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Stage seed={seed} colours={colours}>
      <Ticket x={4} y={-34} turn={-20} colour={colours.trim} />
      <Ticket y={30} turn={8} colour={colours.accent} />
    </Stage>
  );
}
