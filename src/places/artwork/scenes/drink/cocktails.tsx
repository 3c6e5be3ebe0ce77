import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Dots, Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { CitrusWheel } from '../../props/garnishes';
import { Counter } from '../../settings/room';

export function Cocktails({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Path
        d="M-122-52H8C8-10-22 10-53 13V92l28 5v4h-64v-4l28-5V13C-92 10-122-10-122-52z"
        fill={paint.glass}
      />
      <Path d="M-114-38H0C-6-10-28 5-57 5S-108-10-114-38z" fill={colours.accent} />
      <Stroke d="M-100-28q8 16 24 21" colour={paint.glass} width={4} />
      <Stroke d="M-58-16L-14-84" colour={paint.cream} width={3} />
      <Dots at="-30,-59 -41,-43" colour={paint.tomato} size={17} />
      <Stroke d="M66 70L52-78" colour={colours.trim} width={6} />
      <Path d="M32-36h76l-5 129q0 8-8 8H45q-8 0-8-8z" fill={paint.glass} />
      <Path d="M38-16h64l-4 104H42z" fill={paint.orange} />
      <Path d="M38-16h64l-2 46q-30 14-60 0z" fill={paint.yolk} />
      <Path
        d="M48-6l23-5 5 23-23 5zM70 24l22 6-6 22-22-6zM48 56l20-3 3 20-20 3z"
        fill={paint.glass}
      />
      <CitrusWheel x={106} y={-38} scale={1.15} colour={paint.lime} />
    </Counter>
  );
}
