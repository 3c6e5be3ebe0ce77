import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MomentPickerProps } from '@/device/moment-picker';
import { PickerPill } from '@/device/picker-pill';

const patterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The phone's button, opening the browser's own picker. */
export function BrowserMomentPicker({
  mode,
  label,
  text,
  value,
  timeZoneName,
  onPick,
}: MomentPickerProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const zoned = new TZDate(value, timeZoneName);
  return (
    <View>
      <PickerPill label={label} text={text} onPress={() => input.current?.showPicker()} />
      <input
        ref={input}
        type={mode}
        tabIndex={-1}
        value={format(zoned, patterns[mode])}
        onChange={({ target }) => {
          if (target.value) onPick(parse(target.value, patterns[mode], zoned));
        }}
        style={{ position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' }}
      />
    </View>
  );
}
