import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Pendants } from '../../props/overhead';
import { PottedPlant } from '../../props/plants';
import { Room } from '../../settings/room';

export function Yoga({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  const skin = pick(seed, 'skin', ['#8A5233', '#C98B5E', '#EBB791']);
  return (
    <Room seed={seed} colours={colours}>
      <PottedPlant x={-128} y={92} colour={paint.white} />
      <PottedPlant x={226} y={96} scale={1.3} colour={paint.white} />
      <Pendants colours={colours} />
      <Path d="M-108 88H108l20 32H-128z" fill={colours.trim} />
      <Stroke d="M-26-14L-50 34-80 54M26-14L50 34 80 54M0-40v20" colour={skin} width={15} />
      <Stroke d="M14 94L-68 76 0 66 68 76-14 94" colour={paint.charcoal} width={28} />
      <Path d="M-32-22l20-4q12 14 24 0l20 4-8 50 4 32h-56l4-32z" fill={colours.accent} />
      <Path d="M-26-62a26 27 0 0 1 17-25a13 13 0 1 1 18 0a26 27 0 0 1 17 25z" fill={paint.cocoa} />
      <Path d="M-23-62Q-6-64 0-76Q6-64 23-62a23 27 0 0 1-46 0z" fill={skin} />
      <Stroke d="M-14-55q4 4 8 0M6-55q4 4 8 0M-4-44q4 3 8 0" colour={paint.cocoa} width={2} />
    </Room>
  );
}
