import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Bars, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Flames } from '../../props/flames';
import { Room } from '../../settings/room';

export function PizzaOven({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Room seed={seed} colours={colours}>
      <Path
        d="M-128 96V30C-128-44-80-84-24-92v-108h48v108C80-84 128-44 128 30V96z"
        fill={paint.cream}
      />
      <Path d="M-76 96V34a76 76 0 0 1 152 0V96z" fill={paint.charcoal} />
      <Bars d="M-86 96V34a86 86 0 0 1 172 0V96" colour={paint.tomato} width={24} bar={20} gap={4} />
      <Flames x={4} y={70} scale={1.4} />
      <Stroke d="M90 96l130 26" colour={paint.wood} width={12} />
      <Ellipse cy={92} rx={116} ry={32} fill={paint.wood} />
      <Ellipse cy={86} rx={102} ry={28} fill={paint.crust} />
      <Ellipse cy={84} rx={88} ry={21} fill={paint.tomato} />
      <Ellipse cy={84} rx={80} ry={18} fill={paint.butter} />
      <Stroke d="M-56 82h10M-20 75h10M26 77h10M48 88h10M-12 92H0" colour={paint.tomato} width={9} />
      <Stroke d="M-36 90l8 2M6 82l8 2M24 94l8-2" colour={paint.leaf} width={5} />
    </Room>
  );
}
