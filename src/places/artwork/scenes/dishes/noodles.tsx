import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Steam } from '../../props/flourishes';
import { Counter } from '../../settings/room';

export function Noodles({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={80} ry={8} fill={paint.shade} />
      <Path d="M-92 0l-8-52 44-8 10 60z" fill={paint.seaweed} />
      <Ellipse rx={112} ry={24} fill={paint.cream} />
      <Ellipse cy={1} rx={102} ry={18} fill={paint.crust} />
      <Stroke
        d="M8-90q-8 26 0 48t0 46M20-92q-8 26 0 48t0 50M32-94q-8 26 0 50t0 48M44-94q-8 26 0 50t0 46M-14 8q30-14 76 0"
        colour={paint.butter}
        width={5.5}
      />
      <Stroke d="M-22-80L136-112M-22-92L138-96" colour={paint.cocoa} width={5} />
      <Ellipse cx={-44} cy={-4} rx={25} ry={17} fill={paint.white} />
      <Ellipse cx={-44} cy={-5} rx={12} ry={9} fill={paint.yolk} />
      <Dots at="70,-4 82,2 62,6 -78,4" colour={paint.leaf} size={9} />
      <Path
        d="M-112 0Q0 42 112 0C110 48 80 78 44 88v12h-88V88C-80 78-110 48-112 0z"
        fill={colours.accent}
      />
      <Stroke
        d="M-80 44q10-12 20 2t20 4t20 3t20 1t20-1t20-3t20-4t20-2"
        colour={paint.white}
        width={4}
      />
      <Steam x={-46} y={-62} scale={0.9} />
    </Counter>
  );
}
