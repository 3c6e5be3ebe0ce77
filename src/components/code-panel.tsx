import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';

import { feel } from '@/device/haptics';
import { useRoom } from '@/theme/look';

import { AppText } from './app-text';
import { Button } from './button';
import type { IconName } from './icon';
import { Column, Row } from './layout';
import { useShare } from './outside';
import { Panel } from './panel';
import { showError, showToast } from './toast';

type Props = { label: string; code: string; message: string; onShowQr?: () => void };

/** A code in large letters, with the ways to pass it on. */
export function CodePanel({ label, code, message, onShowQr }: Props): ReactNode {
  const share = useShare();
  const { narrow } = useRoom();
  const ifRoom = (icon: IconName): IconName | undefined => (narrow ? undefined : icon);

  async function copy(): Promise<void> {
    await setStringAsync(code);
    feel('done');
    showToast('Code copied.');
  }

  return (
    <Panel>
      <Column
        gap="xs"
        centered
        accessible
        role="group"
        aria-label={`${label}: ${Array.from(code).join(' ')}`}
      >
        <AppText variant="detail" color="secondary">
          {label}
        </AppText>
        <AppText variant="code" selectable numberOfLines={1} adjustsFontSizeToFit>
          {code}
        </AppText>
      </Column>
      <Row centered wrap>
        <Button
          small
          kind="quiet"
          icon={ifRoom('copy')}
          label="Copy"
          onPress={() => void copy().catch(showError)}
        />
        <Button
          small
          kind="quiet"
          icon={ifRoom('share')}
          label="Share"
          onPress={() => share(message)}
        />
        {onShowQr && (
          <Button
            small
            kind="quiet"
            icon={ifRoom('grid')}
            label="QR"
            spokenLabel="QR code"
            onPress={onShowQr}
          />
        )}
      </Row>
    </Panel>
  );
}
