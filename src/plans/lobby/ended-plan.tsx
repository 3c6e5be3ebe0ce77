import type { ReactNode } from 'react';

import { useAccount } from '@/api/account';
import { Avatar } from '@/components/avatar';
import { Callout } from '@/components/callout';
import { ListRow } from '@/components/list-row';
import { NotLoaded } from '@/components/not-loaded';
import { Page } from '@/components/page';
import { Panel, RowsPanel, Section } from '@/components/panel';
import { TopBar } from '@/components/top-bar';
import { counted } from '@/components/wording';
import { sizes } from '@/theme/measures';

import { Criteria } from '../criteria';
import { MatchActions } from '../match/match-actions';
import { MatchedCard } from '../match/matched-card';
import { memberName } from '../member-progress';
import { NewRoundButton } from '../new-round-button';
import { useMatchedPlace, useRoster } from '../plan-data';
import type { PlanProps } from '../with-plan';
import { PlanOptions } from './plan-options';

/** The read-only view of a matched or closed plan. */
export function EndedPlan({ plan }: PlanProps): ReactNode {
  const { userId } = useAccount();
  const roster = useRoster(plan);
  const { data: place } = useMatchedPlace(plan);

  return (
    <Page
      header={<TopBar title={plan.title} trailing={<PlanOptions plan={plan} />} />}
      footer={<NewRoundButton plan={plan} kind={place ? 'outlined' : 'filled'} />}
    >
      {plan.status === 'closed' && (
        <Callout
          mood="plain"
          icon="archive"
          title="This plan was closed"
          detail="The organizer ended it without a match. A new round brings places you haven't seen."
        />
      )}
      {place && (
        <>
          <MatchedCard plan={plan} place={place} pictureHeight={sizes.banner} />
          <MatchActions plan={plan} place={place} ground="page" />
        </>
      )}
      <Panel>
        <Criteria plan={plan} />
      </Panel>
      <Section title={counted(plan.memberIds.length, 'member')}>
        <RowsPanel>
          {roster.data?.map((member) => (
            <ListRow
              key={member.userId}
              leading={<Avatar person={member} />}
              title={memberName(member, userId)}
            />
          )) ?? <NotLoaded what="the members" {...roster} />}
        </RowsPanel>
      </Section>
    </Page>
  );
}
