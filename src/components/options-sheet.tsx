import { useState, type ReactNode } from 'react';

import { ConfirmationBody, type Confirmation } from './confirmation';
import type { IconName } from './icon';
import { Column } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export type Option = { label: string; icon: IconName } & (
  { onPress: () => void } | { confirmation: Confirmation }
);

type Props = { title: string; options: Option[]; onClose: () => void };

/** A menu. Its destructive options confirm in place, since iOS presents one modal at a time. */
export function OptionsSheet({ title, options, onClose }: Props): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function choose(option: Option): void {
    if ('confirmation' in option) {
      setConfirmation(option.confirmation);
    } else {
      onClose();
      option.onPress();
    }
  }

  return (
    <Sheet title={confirmation?.question ?? title} onClose={onClose}>
      {confirmation ? (
        <ConfirmationBody confirmation={confirmation} onClose={onClose} />
      ) : (
        <Column>
          {options.map((option) => (
            <ListRow
              key={option.label}
              title={option.label}
              icon={option.icon}
              color={'confirmation' in option ? 'harm' : 'text'}
              onPress={() => choose(option)}
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
