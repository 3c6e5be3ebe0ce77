import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Stroke, type Placement } from '../canvas';
import { paint } from '../colours';

export function Steam(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Stroke
        d="M-20 0c-10-12 10-18 0-32M0-4c-12-16 12-24 0-42M20 0c-10-12 10-18 0-32"
        colour={paint.glass}
        width={5}
      />
    </At>
  );
}

export function Sparkles(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Path
        d="M0-14Q2-2 14 0Q2 2 0 14Q-2 2-14 0Q-2-2 0-14zM20-27q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7z"
        fill={paint.butter}
      />
    </At>
  );
}
