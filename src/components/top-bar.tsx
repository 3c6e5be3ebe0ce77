import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRoom } from '@/theme/look';
import { sizes } from '@/theme/measures';

import { AppText } from './app-text';
import { Row } from './layout';
import { goBack } from './navigation';
import { RoundButton } from './round-button';

type Props = { title: string; trailing?: ReactNode };

/** The top of an inner screen. */
export function TopBar({ title, trailing }: Props): ReactNode {
  const { narrow } = useRoom();
  return (
    <Row gap="md">
      <RoundButton label="Back" icon="chevron-left" onPress={goBack} />
      <AppText
        role="heading"
        variant={narrow ? 'section' : 'title'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

/** The top of a tab. */
export function TabTitle({ title, trailing }: Props): ReactNode {
  return (
    <Row gap="md" style={styles.tab}>
      <AppText role="heading" variant="display" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, tab: { minHeight: sizes.tap } });
