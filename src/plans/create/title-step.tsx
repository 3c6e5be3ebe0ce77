import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Input } from '@/components/input';
import { Panel } from '@/components/panel';
import { Question } from '@/components/question';
import { useFormats } from '@/device/use-formats';
import { resolveWallTime } from '@domain/zone';

import { Criteria } from '../criteria';
import { defaultTitle } from '../plan-words';
import { useChoices, type StepProps } from './draft';
import { PlaceCountCallout } from './place-count-callout';

export function TitleStep({ control }: StepProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'title' });
  const { spot, activityTypes, radiusKm, scheduledFor } = useChoices(control);
  const formats = useFormats();

  return (
    <>
      <Question text="What's it called?" hint="Your friends see this when you invite them." />
      <Input
        label="Title"
        value={field.value ?? defaultTitle(scheduledFor, formats)}
        problem={fieldState.error?.message}
        selectTextOnFocus={field.value === null}
        returnKeyType="done"
        onChangeText={field.onChange}
      />
      {spot && (
        <Panel>
          <Criteria
            plan={{
              area: spot.area,
              locationLabel: spot.label,
              activityTypes,
              radiusKm,
              scheduledAt:
                scheduledFor === null
                  ? null
                  : resolveWallTime(spot.area.zone, scheduledFor).instant,
            }}
          />
        </Panel>
      )}
      <PlaceCountCallout control={control} />
    </>
  );
}
