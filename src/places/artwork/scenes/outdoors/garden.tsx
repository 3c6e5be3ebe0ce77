import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Dots, Ground, Stroke, type Placement, type SceneProps } from '../../canvas';
import { paint } from '../../colours';
import { Blossom, Shrub } from '../../props/plants';
import { Sky, daylight } from '../../settings/sky';

function Tulip({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Path
        d="M-2 0h4V70Q10 40 30 36Q28 76 2 96V140h-4V84Q-28 66-28 30Q-8 36-2 60z"
        fill={paint.pine}
      />
      <Path d="M-20-34l12 10 8-14 8 14 12-10C26-6 14 6 0 6S-26-6-20-34z" fill={colour} />
    </At>
  );
}

export function Garden({ seed }: SceneProps): ReactElement {
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Ground colour={light.far} top={50} />
      <Shrub x={-150} y={70} scale={1.6} colour={light.middle} />
      <Shrub x={156} y={70} scale={1.5} colour={light.middle} />
      <Path d="M-16 50h32L76 200H-76z" fill={paint.cream} />
      <Stroke d="M-68 104V-24a68 68 0 0 1 136 0V104" colour={paint.wood} width={9} />
      <Dots
        at="-70,50 -66,14 -72,-22 -58,-58 -32,-84 4,-92 38,-82 62,-54 70,-14 68,34"
        colour={paint.leaf}
        size={32}
      />
      <Dots at="-74,34 -62,-12 -64,-52 -16,-94 28,-82 68,-38 64,20" colour={paint.pink} size={19} />
      <Dots at="-42,-72 8,-86 52,-70 76,-4 -62,58" colour={paint.tomato} size={12} />
      <Tulip x={-116} y={84} colour={paint.tomato} />
      <Tulip x={118} y={90} colour={paint.yolk} />
      <Tulip x={-226} y={56} colour={paint.pink} />
      <Tulip x={230} y={56} colour={paint.tomato} />
      <Blossom x={-82} y={160} colour={paint.white} />
      <Blossom x={88} y={170} colour={paint.pink} />
    </Sky>
  );
}
