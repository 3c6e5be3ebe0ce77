import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useProfile } from '@/auth/visitor';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { OfflineBanner } from '@/components/callout';
import { Row } from '@/components/layout';
import { NotLoaded } from '@/components/not-loaded';
import { PageFrame } from '@/components/page';
import { PageList } from '@/components/page-list';
import { RoundButton } from '@/components/round-button';
import { TabTitle } from '@/components/top-bar';
import { useNow } from '@/device/use-now';
import { personOf } from '@domain/profile';

import { useInvites, useListedPlans } from '../plan-data';
import { agendaOf, type AgendaItem } from './agenda';
import { FirstRun } from './first-run';
import { Invitation } from './invitation';
import { OpenPlanRow } from './open-plan-row';
import { UpcomingMatch } from './upcoming-match';

export function PlansScreen(): ReactNode {
  const profile = useProfile();
  const plans = useListedPlans();
  const invites = useInvites();
  const now = useNow();

  const settingsButton = (
    <RoundButton
      label="Settings"
      icon="user"
      ground="none"
      onPress={() => router.navigate('/settings')}
    >
      <Avatar person={personOf(profile)} />
    </RoundButton>
  );

  return (
    <PageFrame
      inTab
      header={
        <>
          <TabTitle title="Plans" trailing={settingsButton} />
          <OfflineBanner detail="Decks you've opened still work." />
        </>
      }
      footer={
        <Row wrap gap="md">
          <Button
            grow
            kind="outlined"
            label="Join with code"
            onPress={() => router.navigate('/join')}
          />
          <Button grow icon="plus" label="New plan" onPress={() => router.navigate('/new-plan')} />
        </Row>
      }
    >
      <PageList
        data={plans.data ? agendaOf(plans.data, invites, now) : []}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <AgendaRow key={item.key} item={item} now={now} />}
        ListEmptyComponent={plans.data ? <FirstRun /> : <NotLoaded what="your plans" {...plans} />}
      />
    </PageFrame>
  );
}

function AgendaRow({ item, now }: { item: AgendaItem; now: number }): ReactNode {
  if (item.kind === 'invite') return <Invitation invite={item.invite} />;
  if (item.kind === 'match') return <UpcomingMatch plan={item.plan} now={now} />;
  return <OpenPlanRow plan={item.plan} now={now} />;
}
