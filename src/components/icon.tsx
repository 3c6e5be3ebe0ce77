import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/look';
import { iconSizes } from '@/theme/measures';

export type IconName = ComponentProps<typeof Feather>['name'];
export type IconSize = keyof typeof iconSizes;

export const iconFont = Feather.font;

type Props = { name: IconName; size?: IconSize; color?: ColorName };

export function Icon({ name, size = 'md', color = 'text' }: Props): ReactNode {
  const colors = useColors();
  return <Feather aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />;
}
