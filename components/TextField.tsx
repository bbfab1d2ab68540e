import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps
  extends Omit<TextInputProps, 'style'>, Pick<FieldProps, 'hint' | 'error' | 'style'> {
  label: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const borderColor = error === undefined ? colors.outline : colors.danger;
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.text}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text, backgroundColor: colors.card, borderColor },
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZE.input,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    paddingHorizontal: SPACING.lg,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 2 * SIZE.input, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
