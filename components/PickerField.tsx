import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import type { Choice } from './ChoiceGroup';
import { Field } from './Field';

interface PickerFieldProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PickerField<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: PickerFieldProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Field label={label}>
      <View style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.outline }]}>
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          dropdownIconColor={colors.text}
          itemStyle={[styles.wheel, { color: colors.text }]}
          style={[styles.picker, { color: colors.text, backgroundColor: colors.card }]}
        >
          {choices.map((choice) => (
            <Picker.Item key={choice.value} label={choice.label} value={choice.value} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADIUS.input,
    borderWidth: 1,
    paddingHorizontal: SPACING.md,
    overflow: 'hidden',
  },
  picker: { minHeight: SIZE.input - 2, borderWidth: 0, fontSize: TYPOGRAPHY.body.fontSize },
  // iOS shows a wheel, which this height limits to three rows.
  wheel: { height: 110, fontSize: TYPOGRAPHY.body.fontSize },
});
