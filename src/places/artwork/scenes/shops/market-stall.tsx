import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import { At, Bars, Box, Dots, Ground, Stroke, type Placement, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Awning } from '../../props/awning';
import { Tree } from '../../props/plants';
import { Sky, daylight } from '../../settings/sky';

function Crate({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Dots at="-22,-36 0,-36 22,-36 -11,-54 11,-54" colour={colour} size={23} />
      <Dots at="-15,-58 7,-58 -26,-40 -4,-40 18,-40" colour={paint.glass} size={5} />
      <Box x={-36} y={-32} width={72} height={32} rx={3} fill={paint.dough} />
      <Stroke d="M-34-16H34" colour={paint.crust} width={3} />
    </At>
  );
}

export function MarketStall({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Tree x={-220} y={100} scale={0.9} colour={light.foliage} />
      <Tree x={224} y={100} scale={0.8} colour={light.near} />
      <Ground colour={paint.paving} top={92} />
      <Ellipse cy={132} rx={140} ry={8} fill={paint.shade} />
      <Stroke d="M-118 128V-80M118 128V-80" colour={paint.wood} width={8} />
      <Awning y={-104} scale={1.08} colour={colours.accent} />
      <Crate x={-76} y={62} colour={paint.tomato} />
      <Crate y={62} colour={paint.leaf} />
      <Crate x={76} y={62} colour={paint.orange} />
      <Box x={-124} y={62} width={248} height={66} fill={paint.toast} />
      <Bars d="M-110 95H124" colour={paint.faintShade} width={66} bar={20} />
      <Box x={-130} y={58} width={260} height={10} rx={4} fill={paint.white} />
    </Sky>
  );
}
