import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAction, useLookup } from '@/api/use-call';
import { Button } from '@/components/button';
import { Callout, ErrorCallout, OfflineBanner } from '@/components/callout';
import { DiscardGuard } from '@/components/discard-guard';
import { explain } from '@/components/explain';
import { Input } from '@/components/input';
import { Page } from '@/components/page';
import { Section } from '@/components/panel';
import { TopBar } from '@/components/top-bar';
import { useServices } from '@/device/services';
import { useFormats } from '@/device/use-formats';

import { defaultTitle } from '../plan-words';
import { TimeChooser } from '../when/time-chooser';
import type { PlanProps } from '../with-plan';
import { changesTo, closureWords, editsOf, editsSchema } from './edits';

export function EditPlanScreen({ plan }: PlanProps): ReactNode {
  const { clock } = useServices();
  const formats = useFormats();
  const planId = plan.id;
  const isOpen = plan.status === 'open';

  const { control, handleSubmit, formState } = useForm({
    defaultValues: editsOf(plan, formats),
    resolver: zodResolver(editsSchema(plan, clock.now)),
  });
  const title = useController({ control, name: 'title' });
  const time = useController({ control, name: 'scheduledFor' });

  const newTime = time.fieldState.isDirty ? time.field.value : null;
  const closures = useLookup('previewNewTime', newTime ? { planId, scheduledFor: newTime } : null);
  const update = useAction('updatePlan', {
    onSuccess: () => router.dismissTo(isOpen ? `/plans/${planId}` : `/plans/${planId}/match`),
  });
  const save = handleSubmit((edits) => update.mutate(changesTo(plan, edits, formats)));

  return (
    <Page
      header={<TopBar title={isOpen ? 'Edit plan' : plan.title} />}
      footer={
        <>
          {closures.data && <Callout {...closureWords(plan, closures.data.closed)} />}
          {update.error && <ErrorCallout message={explain(update.error)} />}
          <Button
            label="Save"
            busy={update.isPending || closures.isLoading}
            onPress={() => void save()}
          />
        </>
      }
    >
      <OfflineBanner detail="Changing a plan needs a connection." />
      {isOpen && (
        <Input
          label="Title"
          value={title.field.value ?? defaultTitle(time.field.value, formats)}
          problem={title.fieldState.error?.message}
          returnKeyType="done"
          onChangeText={title.field.onChange}
        />
      )}
      <Section title="When are you going?">
        <TimeChooser
          area={plan.area}
          value={time.field.value}
          problem={time.fieldState.error?.message}
          onChange={time.field.onChange}
        />
      </Section>
      <DiscardGuard unsaved={formState.isDirty} saving={update.isPending} />
    </Page>
  );
}
