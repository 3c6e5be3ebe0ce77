import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/round-button';
import { SolidIcon } from '@/components/solid-icon';
import { space } from '@/theme/measures';

export type Heart = { saved: boolean; toggle: () => void };

export function heartLabel({ saved }: Heart): string {
  return saved ? 'Remove from Wishlist' : 'Save to Wishlist';
}

/** Sits in the lower corner of a picture. */
export function HeartButton({ heart }: { heart: Heart }): ReactNode {
  return (
    <View style={styles.corner}>
      <RoundButton
        label={heartLabel(heart)}
        icon="heart"
        color="heart"
        feeling="choice"
        onPress={heart.toggle}
      >
        {heart.saved ? <SolidIcon name="heart" size="lg" /> : null}
      </RoundButton>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.md, bottom: space.md },
});
