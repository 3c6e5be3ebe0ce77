import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import type { SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Sparkles } from '../../props/flourishes';
import { Pint } from '../../props/glassware';
import { Counter } from '../../settings/room';

export function Pints({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={126} ry={8} fill={paint.shade} />
      <Pint x={-54} y={100} scale={1.25} colour={paint.yolk} />
      <Pint
        x={58}
        y={100}
        scale={1.08}
        colour={pick(seed, 'beer', [paint.toast, paint.orange, paint.wood])}
      />
      <Sparkles x={112} y={-84} scale={0.8} />
    </Counter>
  );
}
