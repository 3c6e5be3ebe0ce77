import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ErrorCallout, OfflineBanner } from '@/components/callout';
import { DiscardGuard } from '@/components/discard-guard';
import { explain } from '@/components/explain';
import { Page } from '@/components/page';
import { ProgressBar } from '@/components/progress-bar';
import { TopBar } from '@/components/top-bar';
import { useServices } from '@/device/services';

import { draftSchema, emptyDraft, type Draft, type StepProps } from './draft';
import { LocationStep } from './location-step';
import { PlaceCountCallout } from './place-count-callout';
import { RadiusStep } from './radius-step';
import { TimeStep } from './time-step';
import { TitleStep } from './title-step';
import { TypesStep } from './types-step';
import { useSaveDraft } from './use-save-draft';

type Step = { field: keyof Draft; Content: ComponentType<StepProps>; showsCount: boolean };

const steps: [Step, ...Step[]] = [
  { field: 'spot', Content: LocationStep, showsCount: false },
  { field: 'activityTypes', Content: TypesStep, showsCount: true },
  { field: 'radiusKm', Content: RadiusStep, showsCount: true },
  { field: 'scheduledFor', Content: TimeStep, showsCount: true },
  { field: 'title', Content: TitleStep, showsCount: false },
];

export function CreatePlanScreen(): ReactNode {
  const { clock } = useServices();
  const [index, setIndex] = useState(0);
  const { field, Content, showsCount } = steps[index] ?? steps[0];
  const isLast = index === steps.length - 1;
  const { save, creating } = useSaveDraft();
  const { control, trigger, handleSubmit, formState } = useForm({
    defaultValues: emptyDraft,
    resolver: zodResolver(draftSchema(clock.now)),
    mode: 'onChange',
  });

  function goToStep(next: number): void {
    if (creating.isError) creating.reset();
    setIndex(next);
  }

  function showFirstProblem(problems: FieldErrors<Draft>): void {
    goToStep(steps.findIndex((step) => step.field in problems));
  }

  async function goOn(): Promise<void> {
    if (isLast) await handleSubmit(save, showFirstProblem)();
    else if (await trigger(field)) goToStep(index + 1);
  }

  const position = (
    <AppText variant="detail" color="secondary">
      {index + 1} of {steps.length}
    </AppText>
  );

  return (
    <>
      <Page
        // Each step starts at its top.
        key={field}
        header={
          <>
            <TopBar title="New plan" trailing={position} />
            <ProgressBar done={index + 1} total={steps.length} />
          </>
        }
        footer={
          <>
            {showsCount && <PlaceCountCallout control={control} />}
            {creating.error && <ErrorCallout message={explain(creating.error)} />}
            <Button
              label={isLast ? 'Create plan' : 'Next'}
              busy={creating.isPending}
              onPress={() => void goOn()}
            />
          </>
        }
      >
        <OfflineBanner detail="Creating a plan needs a connection. Your choices stay here." />
        <Content control={control} />
      </Page>
      <DiscardGuard
        unsaved={formState.isDirty}
        saving={creating.isPending}
        onStepBack={index > 0 ? () => goToStep(index - 1) : undefined}
      />
    </>
  );
}
