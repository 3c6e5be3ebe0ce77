import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { At, Dots, type Placement, type SceneProps } from '../../canvas';
import { coloursBehindGold, paint } from '../../colours';
import { CitrusWheel } from '../../props/garnishes';
import { Bunting } from '../../props/overhead';
import { Room } from '../../settings/room';

function Taco(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Path d="M-84 0a76 84 0 0 1 152 0z" fill={paint.crust} />
      <Dots at="-62,-30 -40,-62 0,-76 40,-62" colour={paint.cocoa} size={30} />
      <Dots at="-70,-46 -52,-72 -18,-88 20,-88 50,-70" colour={paint.leaf} size={24} />
      <Dots at="-64,-60 -34,-84 4,-92 38,-82" colour={paint.tomato} size={16} />
      <Path d="M-68 0a76 78 0 0 1 152 0z" fill={paint.yolk} />
      <Dots at="-30,-24 -6,-52 20,-30 44,-44 56,-16 -2,-14" colour={paint.crust} size={5} />
    </At>
  );
}

export function Tacos({ seed }: SceneProps): ReactElement {
  const colours = coloursBehindGold(seed);
  return (
    <Room seed={seed} colours={colours}>
      <Bunting colours={colours} />
      <Ellipse cy={102} rx={126} ry={8} fill={paint.shade} />
      <Taco x={-36} y={56} turn={-14} scale={1.12} />
      <Taco x={26} y={86} scale={1.2} />
      <Path d="M-136 82h272q-8 20-34 20H-102q-26 0-34-20z" fill={paint.white} />
      <CitrusWheel x={-94} y={62} scale={1.1} colour={paint.lime} />
    </Room>
  );
}
