import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { At, Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Stage } from '../../settings/stage';

const MASK = 'M-52-56Q0-36 52-56C62 10 36 66 0 66S-62 10-52-56z';

export function Theatre({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  return (
    <Stage seed={seed} colours={colours}>
      {[false, true].map((flip) => (
        <At key={String(flip)} flip={flip}>
          <Path d="M-300-200H-70Q-84-50-156 20Q-130 70-134 130H-300z" fill="#B9303A" />
          <Stroke
            d="M-110-170Q-120-60-172 10M-160-170Q-160-70-190 10M-230-170V124M-172 40q12 40 6 84"
            colour={paint.shade}
            width={7}
          />
          <Stroke d="M-200 26l44-4" colour={paint.yolk} width={8} />
        </At>
      ))}
      <Path d={`M-300-200v36${'a60 40 0 0 0 100 0'.repeat(6)}v-36z`} fill="#94232F" />
      <At x={46} y={22} turn={15}>
        <Path d={MASK} fill={colours.trim} />
        <Path
          d="M-36-8q10-20 26-12q-6 18-26 12zM36-8q-10-20-26-12q6 18 26 12zM-22 40a22 24 0 0 1 44 0q-22-12-44 0z"
          fill={colours.deep}
        />
      </At>
      <At x={-44} y={-20} turn={-14}>
        <Path d={MASK} fill={paint.white} />
        <Path
          d="M-36-10a13 14 0 0 1 26 0zM10-10a13 14 0 0 1 26 0zM-27 16q27 10 54 0a27 30 0 0 1-54 0z"
          fill={colours.deep}
        />
      </At>
    </Stage>
  );
}
