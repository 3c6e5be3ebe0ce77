import type { ReactNode } from 'react';

import { defineLook } from '@/theme/look';
import { corners, sizes, space } from '@/theme/measures';

import { AppText } from './app-text';
import { Tappable } from './tappable';

type Props = {
  label: string;
  role: 'checkbox' | 'radio';
  chosen: boolean;
  onPress: () => void;
  picture?: ReactNode;
};

export function Chip({ label, role, chosen, onPress, picture }: Props): ReactNode {
  const styles = useLook();
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={chosen}
      feeling="choice"
      onPress={onPress}
      style={[styles.chip, picture !== undefined && styles.withPicture, chosen && styles.chosen]}
    >
      {picture}
      <AppText variant="label" color={chosen ? 'onBrand' : 'text'}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useLook = defineLook((colors) => ({
  chip: {
    minHeight: sizes.tap,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: corners.round,
    backgroundColor: colors.quiet,
  },
  withPicture: {
    flexGrow: 1,
    minHeight: sizes.control,
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
  chosen: { backgroundColor: colors.brand },
}));
