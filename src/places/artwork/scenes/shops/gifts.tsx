import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import type { SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Sparkles } from '../../props/flourishes';
import { Parcel } from '../../props/parcel';
import { Counter } from '../../settings/room';

export function Gifts({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={106} rx={134} ry={8} fill={paint.shade} />
      <Parcel x={-40} y={100} scale={3.3} colour={colours.accent} />
      <Parcel x={76} y={110} scale={2} colour={colours.trim} />
      <Sparkles x={88} y={-36} />
    </Counter>
  );
}
