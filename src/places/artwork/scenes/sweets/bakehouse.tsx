import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Stroke, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { Croissant } from '../../props/croissant';
import { Shopfront } from '../../settings/shopfront';

export function Bakehouse({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Shopfront seed={seed} colours={colours} sign={<Croissant y={15} scale={0.6} />}>
      <Stroke d="M-71-44H71" colour={paint.wood} width={4} />
      <Path d="M-62-46a26 24 0 0 1 52 0zM10-46a26 24 0 0 1 52 0z" fill={paint.toast} />
      <Stroke d="M-46-54l6-8M-32-54l6-8M26-54l6-8M40-54l6-8" colour={paint.butter} width={3} />
      <Croissant x={-35} y={-3} scale={0.48} />
      <Croissant x={35} y={-3} scale={0.48} />
    </Shopfront>
  );
}
