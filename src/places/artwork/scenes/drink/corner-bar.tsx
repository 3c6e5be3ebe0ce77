import type { ReactElement } from 'react';

import { Stroke, type SceneProps } from '../../canvas';
import { nightColours, paint } from '../../colours';
import { Bottle, Pint } from '../../props/glassware';
import { Shopfront } from '../../settings/shopfront';

export function CornerBar({ seed }: SceneProps): ReactElement {
  const colours = nightColours(seed);
  const sign = (
    <Stroke
      d="M-36-15h32L-20 3v13M-29 16h18M10-14h22l-3 30H13zM11-5h20"
      colour={paint.butter}
      width={3.5}
    />
  );
  return (
    <Shopfront seed={seed} colours={colours} sign={sign}>
      <Bottle x={-46} scale={0.4} colour={paint.pine} label={colours.accent} />
      <Bottle x={-14} scale={0.36} colour={paint.wine} label={colours.trim} />
      <Pint x={36} scale={0.42} colour={paint.toast} />
    </Shopfront>
  );
}
