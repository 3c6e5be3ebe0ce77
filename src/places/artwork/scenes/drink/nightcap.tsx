import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Box, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { CitrusWheel } from '../../props/garnishes';
import { Counter } from '../../settings/room';

export function Nightcap({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={130} ry={8} fill={paint.shade} />
      <Box x={-72} y={-108} width={36} height={24} rx={6} fill={paint.wood} />
      <Path
        d="M-68-86h28v26q46 6 46 40V88q0 12-12 12h-96q-12 0-12-12V-20q0-34 46-40z"
        fill={paint.glass}
      />
      <Path d="M-107-14H-1V86q0 6-6 6h-94q-6 0-6-6z" fill={paint.crust} />
      <Box x={-92} y={8} width={76} height={60} rx={8} fill={paint.white} />
      <Path d="M-54 18l20 20-20 20-20-20z" fill={colours.accent} />
      <Path d="M26 6h96l-6 86q0 8-8 8H40q-8 0-8-8z" fill={paint.glass} />
      <Path d="M34 42h80l-4 44H38z" fill={paint.orange} />
      <Path d="M46 30l30-6 6 30-30 6zM80 46l26 8-8 26-26-8z" fill={paint.glass} />
      <CitrusWheel x={118} y={6} colour={paint.orange} />
    </Counter>
  );
}
