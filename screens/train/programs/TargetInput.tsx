import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type KeyboardTypeOptions } from 'react-native';

import { FormTextField } from '../../../components/FormTextField';
import { SPACING } from '../../../context/theme';
import { TARGET_LIMITS, type TargetField } from '../../../domain/programs/programSchema';
import type { Segment } from '../../../domain/programs/types';
import { useFormatter } from '../../../hooks/useFormatter';
import type { SegmentFormValues } from './segmentForm';

/** The numeric keypads of iOS have no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

interface TargetInputProps {
  control: Control<SegmentFormValues, unknown, Segment>;
  field: TargetField;
  isRamp: boolean;
}

/** The value of one target, and for a ramp its end value. */
export function TargetInput({ control, field, isRamp }: TargetInputProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`programs.segment.fields.${field}`, { unit: useFormatter().formatSpeed(0).unit });
  const keyboardType = TARGET_LIMITS[field].min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad';
  return (
    <View style={styles.row}>
      <FormTextField
        control={control}
        name={`${field}.from`}
        label={label}
        keyboardType={keyboardType}
        selectTextOnFocus
        style={styles.input}
      />
      {isRamp && (
        <FormTextField
          control={control}
          name={`${field}.to`}
          label={t('programs.segment.end')}
          aria-label={t('programs.segment.endLabel', { field: label })}
          keyboardType={keyboardType}
          selectTextOnFocus
          style={styles.input}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  input: { flex: 1 },
});
