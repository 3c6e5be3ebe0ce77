import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Bars, Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Stool } from '../../props/furniture';
import { Pint, WineGlass } from '../../props/glassware';
import { Pendants } from '../../props/overhead';
import { Room } from '../../settings/room';

const TALL_BOTTLE = 'v-56q0-10 9-16v-26h10v26q9 6 9 16v56z';
const SLIM_BOTTLE = 'v-46l7-20v-18h10v18l7 20v46z';
const SQUAT_BOTTLE = 'v-48q0-8 12-10v-16h12v16q12 2 12 10v48z';

/** The same bottle four times along the shelf. */
function shelved(bottle: string, left: number): string {
  return `M${left}-15${`${bottle}m136 0`.repeat(3)}${bottle}`;
}

export function BackBar({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Room seed={seed} colours={colours}>
      <Pendants colours={colours} />
      <Stroke d="M-290-12H290" colour={paint.crust} width={6} />
      <Path d={shelved(TALL_BOTTLE, -264)} fill={paint.orange} />
      <Path d={shelved(SLIM_BOTTLE, -220)} fill={paint.leaf} />
      <Path d={shelved(SQUAT_BOTTLE, -180)} fill={colours.trim} />
      <Bars d="M-264-42H272" colour={paint.white} width={26} bar={28} gap={108} />
      <Bars d="M-220-38H272" colour={paint.white} width={18} bar={24} gap={112} />
      <Bars d="M-173-40H272" colour={paint.white} width={22} bar={22} gap={114} />
      <Pint x={-68} y={112} scale={0.66} colour={paint.yolk} />
      <WineGlass y={112} scale={0.82} colour={colours.accent} />
      <Pint x={68} y={112} scale={0.66} colour={paint.toast} />
      <Stool x={-84} y={230} colour={colours.accent} />
      <Stool y={230} colour={colours.accent} />
      <Stool x={84} y={230} colour={colours.accent} />
    </Room>
  );
}
