import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { defineLook, useColors } from '@/theme/look';
import { corners, sizes, space } from '@/theme/measures';
import { largestScale, textStyles } from '@/theme/typography';

import { AppText } from './app-text';
import { Remark } from './remark';
import { Column, Row } from './layout';
import { useAnnouncement } from './use-announcement';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  problem?: string;
  variant?: 'body' | 'code';
  /** A button that stands beside the field. */
  action?: ReactNode;
};

export function Input({ label, problem, variant = 'body', action, ...input }: Props): ReactNode {
  const styles = useLook();
  const colors = useColors();
  const [focused, setFocused] = useState(false);

  return (
    <Column gap="sm">
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <Row>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={largestScale(variant)}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.brand}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.field,
            styles[variant],
            focused && styles.focused,
            problem !== undefined && styles.wrong,
          ]}
          {...input}
        />
        {action}
      </Row>
      {problem !== undefined && <Problem message={problem} />}
    </Column>
  );
}

/** What is wrong with the control above it. */
export function Problem({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return <Remark icon="alert-circle" color="harm" text={message} />;
}

/** Keyboard settings for a plan or friend code. */
export const codeKeyboard = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'go',
} satisfies TextInputProps;

// A line height pushes a single-line field's text off centre on iOS.
const useLook = defineLook((colors) => ({
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: corners.input,
    backgroundColor: colors.card,
    color: colors.text,
  },
  body: { ...textStyles.body, lineHeight: undefined },
  code: { ...textStyles.code, lineHeight: undefined, textAlign: 'center' },
  focused: { borderColor: colors.brand },
  wrong: { borderColor: colors.harm },
}));
