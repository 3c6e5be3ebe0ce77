import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { defineLook } from '@/theme/look';
import { corners, sizes } from '@/theme/measures';

import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

type Props = Omit<TappableProps, 'style'> & {
  label: string;
  icon: IconName;
  color?: ColorName;
  ground?: 'raised' | 'quiet' | 'brand' | 'none';
  large?: boolean;
};

/** Children, when given, are drawn in place of the icon. */
export function RoundButton({
  label,
  icon,
  color,
  ground = 'raised',
  large,
  children,
  ...tappable
}: Props): ReactNode {
  const styles = useLook();
  return (
    <Tappable
      aria-label={label}
      style={[styles.circle, styles[ground], large && styles.large]}
      {...tappable}
    >
      {children ?? <Icon name={icon} size={large ? 'xl' : 'lg'} color={color} />}
    </Tappable>
  );
}

const useLook = defineLook((colors) => ({
  circle: {
    width: sizes.tap,
    height: sizes.tap,
    borderRadius: corners.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.verdict, height: sizes.verdict },
  raised: { backgroundColor: colors.card, boxShadow: colors.lift },
  quiet: { backgroundColor: colors.quiet },
  brand: { backgroundColor: colors.brand, boxShadow: colors.lift },
  none: {},
}));
