import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, type Placement } from '../canvas';
import { paint } from '../colours';

/** Placed by the middle of its foot. */
export function Croissant(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Path d="M-40-34Q-68-22-66 2Q-50 4-30-8zM40-34Q68-22 66 2Q50 4 30-8z" fill={paint.toast} />
      <Path d="M-16-50Q-42-48-50-28Q-42-6-16-2zM16-50Q42-48 50-28Q42-6 16-2z" fill={paint.crust} />
      <Path d="M-24-50Q0-62 24-50L15-2Q0 2-15-2z" fill={paint.dough} />
    </At>
  );
}
