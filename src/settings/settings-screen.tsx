import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '@/api/account';
import { useProfile } from '@/auth/visitor';
import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { OfflineBanner } from '@/components/callout';
import { Chevron, ListRow } from '@/components/list-row';
import { writeEmail } from '@/components/outside';
import { Page } from '@/components/page';
import { RowsPanel, Section } from '@/components/panel';
import { TopBar } from '@/components/top-bar';
import { useServices } from '@/device/services';
import { personOf } from '@domain/profile';

import { AppearanceChoices } from './appearance-choices';
import { ExitRows } from './exit-rows';
import { NotificationToggles } from './notification-toggles';
import { PermissionRow } from './permission-row';

export function SettingsScreen(): ReactNode {
  const profile = useProfile();
  const { google } = useAccount();
  const { contactEmail } = useServices();

  return (
    <Page header={<TopBar title="Settings" />}>
      <OfflineBanner detail="Changes to your account need a connection." />
      <RowsPanel>
        <ListRow
          leading={<Avatar person={personOf(profile)} />}
          title={profile.displayName}
          detail={google.email}
          trailing={
            <AppText variant="label" color="brand">
              Edit
            </AppText>
          }
          onPress={() => router.navigate('/settings/profile')}
        />
      </RowsPanel>

      <Section title="Notifications">
        <NotificationToggles />
      </Section>

      <Section title="Permissions">
        <RowsPanel>
          <PermissionRow name="location" />
          <PermissionRow name="notifications" />
        </RowsPanel>
      </Section>

      <Section title="Appearance">
        <AppearanceChoices />
      </Section>

      <Section title="About">
        <RowsPanel>
          <ListRow
            icon="lock"
            title="Privacy"
            trailing={<Chevron />}
            onPress={() => router.navigate('/settings/privacy')}
          />
          <ListRow
            icon="map"
            title="Data credits"
            trailing={<Chevron />}
            onPress={() => router.navigate('/settings/credits')}
          />
          <ListRow
            role="link"
            icon="mail"
            title="Contact us"
            detail={contactEmail}
            onPress={() => writeEmail(contactEmail, 'Yeswhere')}
          />
        </RowsPanel>
      </Section>

      <ExitRows />
      <AppText variant="fine" color="secondary" centered>
        Yeswhere {Constants.expoConfig?.version}
      </AppText>
    </Page>
  );
}
