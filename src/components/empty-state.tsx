import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineLook, useRoom } from '@/theme/look';
import { corners, sizes, space } from '@/theme/measures';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Column } from './layout';

type Props = {
  icon: IconName;
  /** Stands in the icon's place where there is room. */
  picture?: ReactNode;
  title: string;
  detail?: string;
  children?: ReactNode;
};

export function EmptyState({ icon, picture, title, detail, children }: Props): ReactNode {
  const styles = useLook();
  const { short } = useRoom();
  return (
    <Column gap="lg" centered style={[styles.state, !short && styles.roomy]}>
      {picture && !short ? (
        picture
      ) : (
        <View style={styles.disc}>
          <Icon name={icon} size="xl" color="brand" />
        </View>
      )}
      <Column gap="sm" centered>
        <AppText role="heading" variant="section" centered>
          {title}
        </AppText>
        {detail ? (
          <AppText color="secondary" centered>
            {detail}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const useLook = defineLook((colors) => ({
  state: { flexGrow: 1, justifyContent: 'center', padding: space.sm },
  roomy: { paddingVertical: space.xxl },
  disc: {
    width: sizes.verdict,
    height: sizes.verdict,
    borderRadius: corners.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brandWash,
  },
}));
