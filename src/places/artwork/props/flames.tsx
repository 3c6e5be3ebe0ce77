import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, type Placement } from '../canvas';
import { paint } from '../colours';

/** Placed by the middle of its foot. */
export function Flames(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Path
        d="M-46 0q-14-22 4-42q2 16 12 18q-2-20 16-32q0 22 14 28q4-16 18-22q-2 18 8 24q8-4 10-14q14 22 0 40z"
        fill={paint.orange}
      />
      <Path d="M-26 0q-2-14 10-24q2 14 14 16q6-10 14-12q-2 12 4 20z" fill={paint.butter} />
    </At>
  );
}
