import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Box, Dots, Stroke, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { Tomatoes } from '../../props/garnishes';
import { Counter } from '../../settings/room';

export function Pancakes({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={98} rx={126} ry={13} fill={paint.white} />
      <Stroke
        d="M-80 82H82M-84 56H78M-78 30H84M-82 4H80M-78-22H78"
        colour={paint.crust}
        width={24}
      />
      <Stroke
        d="M-82 85H84M-86 59H80M-80 33H86M-84 7H82M-80-19H80"
        colour={paint.dough}
        width={9}
      />
      <Path
        d="M-66-35H66q8 10-6 16V14a8 8 0 0 1-16 0V-8q-10-10-20 0V44a9 9 0 0 1-18 0V-6q-16-12-32-4V8a8 8 0 0 1-16 0v-24q-30-4-24-19z"
        fill={paint.wood}
      />
      <Box x={-24} y={-54} width={42} height={21} rx={5} fill={paint.butter} />
      <Dots at="38,-42 54,-40 -104,88 106,88" colour="#46468F" size={17} />
      <Tomatoes at="-44,-44" />
    </Counter>
  );
}
