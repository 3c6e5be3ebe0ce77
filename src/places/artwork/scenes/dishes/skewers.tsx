import type { ReactElement } from 'react';

import { At, Stroke, type Placement, type SceneProps } from '../../canvas';
import { dayColours, paint } from '../../colours';
import { pick } from '../../pick';
import { Grate } from '../../props/grate';
import { Tabletop } from '../../settings/tabletop';

function Skewer(placement: Placement): ReactElement {
  return (
    <At {...placement}>
      <Stroke d="M0-108V116" colour={paint.dough} width={4} />
      <Stroke d="M-2-68h4M-2-2h4M-2 64h4" colour={paint.toast} width={30} />
      <Stroke d="M-13-44h26M-13 40h26" colour={paint.lime} width={11} />
      <Stroke d="M-11-28h22M-11 24h22" colour={paint.tomato} width={14} />
      <Stroke
        d="M-9-70l16-5M-8-60l16-5M-9-4l16-5M-8 6l16-5M-9 62l16-5M-8 72l16-5"
        colour={paint.cocoa}
        width={3}
      />
    </At>
  );
}

export function Skewers({ seed }: SceneProps): ReactElement {
  const colours = dayColours(seed);
  return (
    <Tabletop seed={seed} colours={colours}>
      <Grate />
      <At turn={pick(seed, 'turn', [-28, 24])}>
        <Skewer x={-50} />
        <Skewer y={-8} />
        <Skewer x={50} />
      </At>
    </Tabletop>
  );
}
