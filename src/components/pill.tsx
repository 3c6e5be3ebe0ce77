import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { moods, type Mood } from '@/theme/colors';
import { useColors } from '@/theme/look';
import { corners, space } from '@/theme/measures';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';

export type PillProps = { label: string; mood: Mood; icon?: IconName };

/** A status in a word or two. */
export function Pill({ label, mood, icon }: PillProps): ReactNode {
  const colors = useColors();
  const { text, wash } = moods[mood];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[wash] }]}>
      {icon && <Icon name={icon} size="sm" color={text} />}
      <AppText variant="pill" color={text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.card,
  },
});
