import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { At, Stroke, type Placement, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { PottedPlant } from '../../props/plants';
import { Counter } from '../../settings/room';

function Book({ colour, ...placement }: Placement & { colour: string }): ReactElement {
  return (
    <At {...placement}>
      <Path d="M-76-32H88v5h-5v22h5v5H-76a16 16 0 0 1 0-32z" fill={colour} />
      <Path d="M-72-26H83v20H-72a10 10 0 0 1 0-20z" fill={paint.white} />
      <Stroke d="M-50-19H82M-20-12H82" colour={paint.cream} width={2} />
    </At>
  );
}

export function Books({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Ellipse cy={102} rx={116} ry={8} fill={paint.shade} />
      <Book y={102} scale={1.15} colour={colours.accent} />
      <Book x={-6} y={65} flip colour={colours.trim} />
      <Book x={4} y={33} scale={0.95} colour={paint.charcoal} />
      <Path d="M-96-88H96V2H-96z" fill={colours.accent} />
      <Path d="M0-88Q-40-110-88-98V-8Q-40-18 0-2z" fill={paint.white} />
      <Path d="M0-88Q40-110 88-98V-8Q40-18 0-2z" fill={paint.cream} />
      <Stroke
        d="M-72-78q30-4 56 6M-72-58q30-4 56 6M-72-38q30-4 56 6M72-78q-30-4-56 6M72-58q-30-4-56 6M72-38q-30-4-56 6"
        colour={paint.shade}
        width={3.5}
      />
      <PottedPlant x={226} y={100} scale={1.2} colour={paint.white} />
    </Counter>
  );
}
