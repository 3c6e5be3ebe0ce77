import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Bars, Box, Dots, Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Counter } from '../../settings/room';

export function ClothesRail({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Counter seed={seed} colours={colours}>
      <Stroke d="M-132 108V-96H132V108M-146 110h28M118 110h28" colour={paint.charcoal} width={6} />
      <Stroke
        d="M-78-96v16l-24 14h48l-24-14M0-96v16l-20 14h40L0-80M80-96v16L56-66h48L80-80"
        colour={paint.dough}
        width={4}
      />
      <Path d="M-92-72q14 12 28 0l30 16-10 24-10-4V22h-48V-36l-10 4-10-24z" fill={paint.white} />
      <Bars d="M-78-30V18" colour={colours.deep} width={48} bar={5} gap={9} />
      <Path d="M66-72l14 12 14-12 22 12 8 80h-12V48H48V20H36l8-80z" fill={colours.trim} />
      <Stroke d="M80-58V46M66-70l4 26 10-10 10 10 4-26" colour={paint.shade} width={3} />
      <Path
        d="M-20-72h8q12 18 24 0h8q6 26-2 50L48 70Q0 86-48 70l30-92q-8-24-2-50z"
        fill={colours.accent}
      />
      <Box x={-19} y={-26} width={38} height={8} fill={paint.white} />
      <Dots at="-14,10 12,2 0,32 -26,52 24,44 4,62" colour={paint.white} size={6} />
    </Counter>
  );
}
