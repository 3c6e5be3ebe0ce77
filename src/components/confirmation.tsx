import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { AppText } from './app-text';
import { Button } from './button';
import { ErrorCallout } from './callout';
import { explain } from './explain';
import { Sheet } from './sheet';

export type Confirmation = {
  question: string;
  consequence: string;
  /** The button that goes ahead: "Delete plan". */
  verb: string;
  run: () => Promise<unknown>;
};

type Props = { confirmation: Confirmation; onClose: () => void };

/** A failure shows here and leaves the question open, so it can be tried again. */
export function ConfirmationBody({ confirmation, onClose }: Props): ReactNode {
  const work = useMutation({ mutationFn: confirmation.run, onSuccess: onClose });
  return (
    <>
      <AppText color="secondary">{confirmation.consequence}</AppText>
      {work.error && <ErrorCallout message={explain(work.error)} />}
      <Button
        kind="harmful"
        label={confirmation.verb}
        busy={work.isPending}
        onPress={() => work.mutate()}
      />
      <Button kind="quiet" label="Cancel" onPress={onClose} />
    </>
  );
}

export function ConfirmationSheet({ confirmation, onClose }: Props): ReactNode {
  return (
    <Sheet title={confirmation.question} onClose={onClose}>
      <ConfirmationBody confirmation={confirmation} onClose={onClose} />
    </Sheet>
  );
}
