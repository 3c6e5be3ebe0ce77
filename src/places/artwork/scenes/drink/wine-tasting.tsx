import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import type { SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Bottle, WineGlass } from '../../props/glassware';
import { Grapes } from '../../props/grapes';
import { Counter } from '../../settings/room';

export function WineTasting({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={126} ry={8} fill={paint.shade} />
      <Bottle x={-6} y={100} scale={1.1} colour={paint.seaweed} label={paint.wine} />
      <WineGlass x={-86} y={100} scale={1.15} colour={paint.wine} />
      <Grapes x={78} y={66} turn={-58} />
    </Counter>
  );
}
