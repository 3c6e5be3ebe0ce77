import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Dots, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Stage } from '../../settings/stage';

export function Cinema({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Stage seed={seed} colours={colours}>
      <At x={62} y={46}>
        <Circle r={64} fill={paint.steel} />
        <Dots at="0,-37 35,-11 22,30 -22,30 -35,-11" colour={colours.deep} size={31} />
        <Circle r={8} fill={colours.accent} />
      </At>
      <Dots at="-96,-40 -68,-64 -34,-74 -4,-58 14,-38" colour={paint.butter} size={36} />
      <Dots at="-76,-36 -46,-46 -16,-34 -54,-84 -14,-80" colour={paint.white} size={30} />
      <Dots at="-72,-56 -32,-60 -2,-44 -92,-42" colour={paint.yolk} size={8} />
      <Path d="M-112-28H28L8 112H-92z" fill={paint.white} />
      <Path
        d="M-112-28h28l12 140h-20zM-56-28h28l-4 140h-20zM0-28h28L8 112h-20z"
        fill={paint.tomato}
      />
      <Circle cx={-42} cy={40} r={26} fill={paint.yolk} />
      <Path d="M-50 26l24 14-24 14z" fill={paint.tomato} />
    </Stage>
  );
}
