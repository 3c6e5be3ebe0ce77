import type { ReactNode } from 'react';

import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import { showError } from '@/components/toast';
import { chooseAppearance, useAppearance, type AppearanceChoice } from '@/theme/appearance';

const choices: { choice: AppearanceChoice; label: string }[] = [
  { choice: 'system', label: 'System' },
  { choice: 'light', label: 'Light' },
  { choice: 'dark', label: 'Dark' },
];

export function AppearanceChoices(): ReactNode {
  const current = useAppearance((state) => state.choice);
  return (
    <Row wrap role="radiogroup">
      {choices.map(({ choice, label }) => (
        <Chip
          key={choice}
          role="radio"
          label={label}
          chosen={choice === current}
          onPress={() => void chooseAppearance(choice).catch(showError)}
        />
      ))}
    </Row>
  );
}
