import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOnline } from '@/device/app-status';
import { useColors } from '@/theme/look';
import { space } from '@/theme/measures';

import { Button } from './button';
import { EmptyState } from './empty-state';

type Props = {
  /** Ends the phrase "Loading…": "your plans". */
  what: string;
  failed: boolean;
  retry: () => void;
};

/** Stands in for data that is not here: still loading, out of reach or failed. */
export function NotLoaded({ what, failed, retry }: Props): ReactNode {
  const online = useIsOnline();
  const colors = useColors();

  if (!online) {
    return (
      <EmptyState
        icon="wifi-off"
        title="No connection"
        detail={`We'll load ${what} when you're back online.`}
      />
    );
  }
  if (failed) {
    return (
      <EmptyState icon="alert-circle" title={`We couldn't load ${what}`}>
        <Button kind="outlined" label="Try again" onPress={retry} />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={`Loading ${what}`}
      color={colors.brand}
      size="large"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
