import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Bars, Ground, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { BistroTable, Chair, Parasol } from '../../props/furniture';
import { Bottle } from '../../props/glassware';
import { PottedPlant, Tree } from '../../props/plants';
import { Sky, daylight } from '../../settings/sky';

export function Terrace({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  const light = daylight(seed);
  return (
    <Sky seed={seed}>
      <Tree x={-206} y={80} colour={light.foliage} />
      <Tree x={232} y={80} scale={0.8} colour={light.near} />
      <Path d={`M-300 90V44${'a34 34 0 0 1 50 0'.repeat(12)}V90z`} fill={light.middle} />
      <Ground colour={paint.decking} top={84} />
      <Bars d="M0 104V200" colour={paint.faintShade} width={600} bar={3} gap={25} />
      <Ellipse cy={130} rx={124} ry={11} fill={paint.shade} />
      <Parasol y={110} scale={1.25} colour={colours.accent} />
      <Chair x={-92} y={128} scale={1.05} colour={colours.deep} />
      <Chair x={92} y={128} scale={1.05} flip colour={colours.deep} />
      <BistroTable y={128} scale={1.1} colour={colours.accent} />
      <Bottle x={-28} y={38} scale={0.3} colour={paint.pine} label={colours.trim} />
      <PottedPlant x={30} y={38} scale={0.42} colour={colours.accent} />
    </Sky>
  );
}
