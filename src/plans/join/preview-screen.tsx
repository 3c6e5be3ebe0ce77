import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { failureWords, reasonOf } from '@/api/failure';
import { listeningOf, useAction, useLookup } from '@/api/use-call';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ErrorCallout, OfflineBanner } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { explain } from '@/components/explain';
import { Faces } from '@/components/faces';
import { Column, Row } from '@/components/layout';
import { goHome } from '@/components/navigation';
import { NotLoaded } from '@/components/not-loaded';
import { Page } from '@/components/page';
import { Panel } from '@/components/panel';
import { showError } from '@/components/toast';
import { TopBar } from '@/components/top-bar';
import { counted, dotted } from '@/components/wording';
import { PlaceArtwork } from '@/places/artwork/place-artwork';
import { CardFrame } from '@/places/card-frame';
import { sizes } from '@/theme/measures';
import type { PlanPreview } from '@domain/calls';
import { planCodeSchema } from '@domain/codes';

import { Criteria } from '../criteria';
import { useInvites } from '../plan-data';
import { PrivacyPromise } from '../privacy-promise';
import { useEnterPlan } from '../use-enter-plan';

const header = <TopBar title="Join a plan" />;

export function PreviewScreen(): ReactNode {
  const code = planCodeSchema.safeParse(useLocalSearchParams().code).data;
  const lookup = useLookup('previewPlan', code ? { code } : null);
  const reason = code ? reasonOf(lookup.error) : 'code-not-found';

  if (reason && reason !== 'unreachable') {
    return (
      <Page
        header={header}
        footer={
          <>
            <Button label="Enter another code" onPress={() => router.dismissTo('/join')} />
            <IgnoreInviteButton code={code} />
          </>
        }
      >
        <EmptyState icon="slash" title={failureWords[reason]} />
      </Page>
    );
  }
  if (code && lookup.data) return <Preview code={code} preview={lookup.data} />;
  return (
    <Page header={header}>
      <OfflineBanner detail="Joining a plan needs a connection." />
      <NotLoaded what="this plan" {...listeningOf(lookup)} />
    </Page>
  );
}

function Preview({ code, preview }: { code: string; preview: PlanPreview }): ReactNode {
  const join = useAction('joinPlan', { onSuccess: useEnterPlan() });
  const { people } = preview;

  return (
    <Page
      header={header}
      footer={
        <>
          {join.error && <ErrorCallout message={explain(join.error)} />}
          <Button
            label={preview.joinedPlanId ? 'Open plan' : 'Join'}
            busy={join.isPending}
            onPress={() => join.mutate({ code })}
          />
          <IgnoreInviteButton code={code} />
        </>
      }
    >
      <OfflineBanner detail="Joining a plan needs a connection." />
      <CardFrame picture={<PlaceArtwork subject={preview.cover} />} pictureHeight={sizes.largeFan}>
        <Column gap="md">
          <AppText role="heading" variant="title">
            {preview.title}
          </AppText>
          <Criteria plan={preview} />
        </Column>
      </CardFrame>
      <Panel>
        <Row gap="md">
          <Faces people={people} most={3} />
          <Column fill>
            <AppText variant="strong">Organized by {people[0]?.displayName}</AppText>
            <AppText variant="detail" color="secondary">
              {dotted(counted(people.length, 'member'), counted(preview.deckSize, 'place'))}
            </AppText>
          </Column>
        </Row>
      </Panel>
      <PrivacyPromise />
    </Page>
  );
}

/** Shows only when this code came by an invite. */
function IgnoreInviteButton({ code }: { code: string | undefined }): ReactNode {
  const ignore = useAction('ignoreInvite', { onSuccess: goHome, onError: showError });
  const invite = useInvites().find(({ planCode }) => planCode === code);
  if (!invite) return null;
  return (
    <Button
      kind="plain"
      label="Ignore invite"
      busy={ignore.isPending}
      onPress={() => ignore.mutate({ planId: invite.planId })}
    />
  );
}
