import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { corners, sizes, space } from '@/theme/measures';
import { codeLink } from '@domain/codes';

export function QrSheet({ code, onClose }: { code: string; onClose: () => void }): ReactNode {
  return (
    <Sheet title="Scan to join" onClose={onClose}>
      <AppText color="secondary">A friend with Yeswhere can point their camera at this.</AppText>
      <View accessible role="img" aria-label="QR code of this plan's link" style={styles.code}>
        <QRCode value={codeLink('plan', code)} size={sizes.figure} quietZone={space.xl} />
      </View>
      <AppText variant="code" centered>
        {code}
      </AppText>
      <Button kind="quiet" label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: corners.card, overflow: 'hidden' },
});
