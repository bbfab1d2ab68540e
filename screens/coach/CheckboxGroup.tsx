import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceButton } from '../../components/ChoiceButton';
import type { Choice } from '../../components/ChoiceGroup';
import { SPACING } from '../../context/theme';

interface CheckboxGroupProps {
  /** Read by screen readers. */
  label: string;
  choices: readonly Choice<string>[];
  values: readonly string[];
  onChange: (values: string[]) => void;
}

export function CheckboxGroup({
  label,
  choices,
  values,
  onChange,
}: CheckboxGroupProps): ReactElement {
  function toggleValue(value: string): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <View role="group" aria-label={label} style={styles.group}>
      {choices.map((choice) => (
        <ChoiceButton
          key={choice.value}
          role="checkbox"
          label={choice.label}
          isSelected={values.includes(choice.value)}
          onPress={() => toggleValue(choice.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
