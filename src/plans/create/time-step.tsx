import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Question } from '@/components/question';

import { TimeChooser } from '../when/time-chooser';
import type { StepProps } from './draft';

export function TimeStep({ control }: StepProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'scheduledFor' });
  const spot = useWatch({ control, name: 'spot' });
  return (
    <>
      <Question
        text="When are you going?"
        hint="Optional. With a time, we leave out places that will be closed."
      />
      {spot && (
        <TimeChooser
          area={spot.area}
          value={field.value}
          problem={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
