import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useScheme } from '@/theme/appearance';
import { useColors } from '@/theme/look';

import { PickerPill } from './picker-pill';
import { useFormats } from './use-formats';

export type MomentPickerProps = {
  mode: 'date' | 'time';
  label: string;
  /** The value in words. */
  text: string;
  value: Date;
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick: (value: Date) => void;
};

/** iOS has an inline control. Android opens a dialog from a button. */
export function MomentPicker({ label, text, onPick, ...picker }: MomentPickerProps): ReactNode {
  const scheme = useScheme();
  const colors = useColors();
  const { uses24Hours } = useFormats();
  const onValueChange = (_event: unknown, value: Date): void => onPick(value);

  if (Platform.OS === 'android') {
    const open = (): void =>
      DateTimePickerAndroid.open({ ...picker, is24Hour: uses24Hours, onValueChange });
    return <PickerPill label={label} text={text} onPress={open} />;
  }
  return (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      display="compact"
      themeVariant={scheme}
      accentColor={colors.brand}
      onValueChange={onValueChange}
    />
  );
}
