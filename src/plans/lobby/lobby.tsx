import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { OfflineBanner } from '@/components/callout';
import { CodePanel } from '@/components/code-panel';
import { NotLoaded } from '@/components/not-loaded';
import { Page } from '@/components/page';
import { RowsPanel, Section } from '@/components/panel';
import { TopBar } from '@/components/top-bar';
import { counted } from '@/components/wording';
import { DataCredit } from '@/places/data-credit';
import { usePhotosAhead } from '@/places/photos';
import { useOwnSwipes } from '@/swipes/use-own-swipes';
import { limits } from '@domain/limits';
import type { Plan } from '@domain/plan';

import { Criteria } from '../criteria';
import { MemberProgress } from '../member-progress';
import { useDeck, useIsOrganizer, useRoster } from '../plan-data';
import { invitationMessage } from '../plan-words';
import type { PlanProps } from '../with-plan';
import { LobbyNews } from './lobby-news';
import { PlanOptions } from './plan-options';
import { QrSheet } from './qr-sheet';
import { RemoveMemberButton } from './remove-member-button';
import { WaitForRow } from './wait-for-row';

function headcountWords({ memberIds, waitFor }: Plan): string {
  const count = memberIds.length;
  if (waitFor <= Math.max(count, limits.members.min)) return counted(count, 'member');
  return `${count} of ${waitFor} ${count === 1 ? 'is' : 'are'} in`;
}

function swipeLabel(done: number, total: number): string {
  if (done === 0) return 'Start swiping';
  return done < total ? 'Keep swiping' : "See what's next";
}

export function Lobby({ plan }: PlanProps): ReactNode {
  const roster = useRoster(plan);
  const isOrganizer = useIsOrganizer(plan);
  const [showingQr, setShowingQr] = useState(false);
  const done = useOwnSwipes(plan.id).data?.length ?? 0;
  // Loading the deck here means that it opens at once, and still opens if the network goes.
  usePhotosAhead(useDeck(plan.id).data?.slice(done) ?? []);

  return (
    <Page
      header={<TopBar title={plan.title} trailing={<PlanOptions plan={plan} />} />}
      footer={
        <Button
          label={swipeLabel(done, plan.placeIds.length)}
          onPress={() => router.navigate(`/plans/${plan.id}/deck`)}
        />
      }
    >
      <OfflineBanner detail="The others' progress may be out of date." />
      <LobbyNews plan={plan} />
      <Criteria plan={plan} />
      <CodePanel
        label="Plan code"
        code={plan.code}
        message={invitationMessage(plan)}
        onShowQr={() => setShowingQr(true)}
      />
      <Section
        title={headcountWords(plan)}
        action={
          <Button
            kind="plain"
            label="Invite friends"
            onPress={() => router.navigate(`/plans/${plan.id}/invite`)}
          />
        }
      >
        <RowsPanel>
          {roster.data?.map((member) => (
            <MemberProgress key={member.userId} plan={plan} member={member} ownCount={done}>
              {isOrganizer && member.userId !== plan.ownerId && (
                <RemoveMemberButton member={member} />
              )}
            </MemberProgress>
          )) ?? <NotLoaded what="the members" {...roster} />}
          {(isOrganizer || plan.waitFor > plan.memberIds.length) && <WaitForRow plan={plan} />}
        </RowsPanel>
      </Section>
      <DataCredit area={plan.area} />
      {showingQr && <QrSheet code={plan.code} onClose={() => setShowingQr(false)} />}
    </Page>
  );
}
