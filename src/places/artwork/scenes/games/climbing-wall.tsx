import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Box, Ground, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';

export function ClimbingWall({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <>
      <Ground colour={colours.ground} />
      <Path
        d="M-300-200H-40L-130 20-300 90zM60-200H300V-20L130 60zM-130 20L40 200H-220z"
        fill={colours.glow}
      />
      <Stroke
        d="M-64-92l12-4M104-140l8 8M-118 110l12 2M56 66h14M-220-30l10 6M10 164l12-4"
        colour={colours.trim}
        width={19}
      />
      <Stroke
        d="M48-112l12 4M-122-30l6-8M-50 116h14M118 10l6 8M220 60l10-4M-84-164h10"
        colour={paint.white}
        width={17}
      />
      <Stroke d="M0-200V20Q-10 120 30 200" colour={paint.cream} width={3} />
      <Stroke d="M-16-36L-48-54-56-88M16-36L42-66 52-102" colour={paint.crust} width={14} />
      <Stroke d="M-10 24L-30 60-42 100M10 24L52 12 62 50" colour={paint.charcoal} width={20} />
      <Box x={-25} y={-46} width={50} height={70} rx={14} fill={colours.accent} />
      <Circle cy={-68} r={20} fill={paint.cocoa} />
    </>
  );
}
