import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { At, Stroke, type Placement, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Cloth } from '../../settings/tabletop';

function Lolly({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Stroke d="M0 40v62" colour={paint.dough} width={16} />
      <Path d="M-36 44V-54a36 36 0 0 1 72 0V44q0 10-10 10h-52q-10 0-10-10z" fill={colour} />
      <Path
        d="M-36-30V-54a36 36 0 0 1 72 0v36a9 9 0 0 1-18 0a9 9 0 0 0-18 0v12a9 9 0 0 1-18 0v-24a9 9 0 0 0-18 0z"
        fill={paint.white}
      />
      <Stroke d="M-16-60l5-4M8-72l5 3M14-46l5-4M-8-42l4 3" colour={colour} width={4} />
      <Stroke d="M-12 16v22M12 8v30" colour={paint.shade} width={6} />
    </At>
  );
}

export function IceLollies({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <>
      <Cloth seed={seed} colours={colours} />
      <Circle r={142} fill={colours.deep} />
      <Lolly x={-84} y={8} turn={-12} colour={paint.pink} />
      <Lolly y={-10} colour={paint.orange} />
      <Lolly x={84} y={8} turn={12} colour={paint.lime} />
    </>
  );
}
