import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import type { SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Croissant } from '../../props/croissant';
import { Steam } from '../../props/flourishes';
import { Cup } from '../../props/glassware';
import { Counter } from '../../settings/room';

export function MorningCup({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cx={-24} cy={98} rx={104} ry={8} fill={paint.shade} />
      <Cup x={-26} y={96} scale={1.4} colour={colours.accent} />
      <Steam x={-26} y={-50} scale={1.3} />
      <Croissant x={76} y={120} scale={0.95} />
    </Counter>
  );
}
