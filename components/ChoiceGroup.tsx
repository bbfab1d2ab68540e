import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../context/theme';
import { ChoiceButton } from './ChoiceButton';
import { Field } from './Field';

export interface Choice<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface ChoiceGroupProps<Value> {
  /** Read by screen readers, and shown above the group when `isLabelVisible` is set. */
  label: string;
  isLabelVisible?: boolean;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `buttons` wrap and fill each row. `chips` scroll in one row. */
  layout?: 'buttons' | 'chips';
}

export function ChoiceGroup<Value>({
  label,
  isLabelVisible = false,
  choices,
  value,
  onChange,
  layout = 'buttons',
}: ChoiceGroupProps<Value>): ReactElement {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, layout === 'buttons' && styles.wrapping]}
    >
      {choices.map((choice) => (
        <ChoiceButton
          key={String(choice.value)}
          label={choice.label}
          accessibilityLabel={choice.accessibilityLabel}
          shape={layout === 'chips' ? 'pill' : 'block'}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );

  return (
    <Field label={isLabelVisible ? label : undefined}>
      {layout === 'chips' ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {group}
        </ScrollView>
      ) : (
        group
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
});
