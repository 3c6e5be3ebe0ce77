import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { At, Bars, Dots, Stroke, type Placement, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Counter } from '../../settings/room';

function Skittle(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Path
        d="M-16 0C-44-60-12-92-12-118C-12-130-20-136-20-150a20 21 0 0 1 40 0C20-136 12-130 12-118C12-92 44-60 16 0z"
        fill={paint.white}
      />
      <Bars d="M0-125v18" colour={paint.tomato} width={25} bar={6} gap={5} />
    </At>
  );
}

export function Bowling({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={106} rx={128} ry={9} fill={paint.shade} />
      <Skittle x={-92} y={96} />
      <Skittle x={22} y={96} />
      <Skittle x={-36} y={108} scale={1.16} />
      <Circle cx={70} cy={56} r={58} fill={colours.accent} />
      <Dots at="62,28 88,32 72,58" colour={paint.charcoal} size={15} />
      <Stroke d="M28 62q2 24 22 36" colour={paint.glass} width={6} />
    </Counter>
  );
}
