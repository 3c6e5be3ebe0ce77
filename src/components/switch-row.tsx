import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useColors } from '@/theme/look';

import { ListRow } from './list-row';

type Props = {
  title: string;
  detail?: string;
  on: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => void;
};

export function SwitchRow({ title, detail, on, disabled, onChange }: Props): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      detail={detail}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={on}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={colors.onPicture}
          trackColor={{ false: colors.outline, true: colors.brand }}
        />
      }
    />
  );
}
