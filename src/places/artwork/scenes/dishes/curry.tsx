import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Basil } from '../../props/garnishes';
import { Bowl } from '../../props/tableware';
import { Tabletop } from '../../settings/tabletop';

export function Curry({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Tabletop seed={seed} colours={colours}>
      <Circle cx={5} cy={8} r={128} fill={paint.shade} />
      <Circle r={127} fill={paint.steel} />
      <Circle r={117} fill={paint.glass} />
      <Path
        d="M-102 14C-96-16-40 4 0 40C30 70 10 108-24 102C-70 94-108 54-102 14z"
        fill={paint.dough}
      />
      <Dots at="-78,30 -56,62 -26,82 -44,40 -12,62" colour={paint.toast} size={9} />
      <Bowl x={-28} y={-42} scale={1.5} colour={paint.toast} filling="#E2702D">
        <Dots at="-16,-10 12,-16 16,12 -10,16" colour="#B8461F" size={14} />
        <Stroke d="M-20 2C-16-24 22-18 18 2S-8 16-6 2" colour={paint.white} width={2.5} />
      </Bowl>
      <Basil x={-26} y={-42} scale={0.5} />
      <Bowl x={58} y={48} scale={1.1} colour={colours.accent} filling={paint.white}>
        <Stroke
          d="M-18-8l6-3M4-20l6 3M14 4l5-5M-8 14l6 3M-2-2l4-4M12 20l5-2"
          colour={paint.yolk}
          width={2.5}
        />
      </Bowl>
      <Bowl x={76} y={-36} scale={0.6} colour={paint.white} filling={paint.leaf} />
    </Tabletop>
  );
}
