import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';

type Props = { icon: IconName; text: string; color?: ColorName; centered?: boolean };

/** A small remark under a control. */
export function Remark({ icon, text, color = 'secondary', centered }: Props): ReactNode {
  return (
    <Row centered={centered}>
      <Icon name={icon} size="sm" color={color} />
      <AppText variant="detail" color={color}>
        {text}
      </AppText>
    </Row>
  );
}
