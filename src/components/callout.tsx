import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/device/app-status';
import { moods, type Mood } from '@/theme/colors';
import { useColors, useRoom } from '@/theme/look';
import { corners, space } from '@/theme/measures';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { useAnnouncement } from './use-announcement';

export type CalloutProps = { mood: Mood; title: string; detail?: string; icon?: IconName };

export function Callout({ mood, title, detail, icon }: CalloutProps): ReactNode {
  const colors = useColors();
  const { short } = useRoom();
  const { text, wash } = moods[mood];
  return (
    <Row
      gap="md"
      accessible
      style={[styles.callout, short && styles.tight, { backgroundColor: colors[wash] }]}
    >
      {icon && <Icon name={icon} color={text} />}
      <Column fill>
        <AppText variant={detail && !short ? 'strong' : 'label'} color={text}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant={short ? 'fine' : 'detail'} color="secondary">
            {detail}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}

export function ErrorCallout({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return <Callout mood="harm" icon="alert-circle" title={message} />;
}

/** Shows only while the phone is offline. */
export function OfflineBanner({ detail }: { detail: string }): ReactNode {
  const online = useIsOnline();
  return online ? null : (
    <Callout mood="caution" icon="wifi-off" title="You're offline" detail={detail} />
  );
}

const styles = StyleSheet.create({
  callout: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: corners.card },
  tight: { paddingVertical: space.sm },
});
