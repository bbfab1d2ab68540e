import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Field } from '../../../components/Field';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { SPACING } from '../../../context/theme';
import type { MachineKind } from '../../../domain/machine';
import { LOAD_FIELDS } from '../../../domain/programs/machineTargets';
import { EFFORTS, type Segment } from '../../../domain/programs/types';
import { useDiscardConfirmation } from '../../../hooks/useDiscardGuard';
import { useFormatter } from '../../../hooks/useFormatter';
import { RoleChoices } from './RoleChoices';
import {
  createSegmentFormValues,
  createSegmentSchema,
  listVisibleFields,
  needsEffort,
  type SegmentFormValues,
} from './segmentForm';
import { TargetInput } from './TargetInput';

export interface SegmentEdit {
  segment: Segment;
  onSubmit: (segment: Segment) => void;
  /** Absent for a new segment. */
  onDelete?: () => void;
}

interface SegmentSheetProps extends SegmentEdit {
  machineKinds: readonly MachineKind[];
  onClose: () => void;
}

export function SegmentSheet({
  segment,
  machineKinds,
  onSubmit,
  onDelete,
  onClose,
}: SegmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const confirmDiscard = useDiscardConfirmation();
  const { control, formState, handleSubmit } = useForm<SegmentFormValues, unknown, Segment>({
    defaultValues: createSegmentFormValues(segment, formatter),
    resolver: (formValues, context, options) =>
      zodResolver(createSegmentSchema(formValues, machineKinds, formatter))(
        formValues,
        context,
        options,
      ),
  });
  const { isDirty } = formState;
  const values = useWatch({ control, compute: (formValues) => formValues });
  const visibleFields = listVisibleFields(values, machineKinds);

  const submitForm = handleSubmit((editedSegment) => {
    onSubmit(editedSegment);
    onClose();
  });

  function deleteSegment(): void {
    onDelete?.();
    onClose();
  }

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={t('programs.segment.title')} onClose={() => void requestClose()}>
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleChoices value={field.value} onChange={field.onChange} />}
      />
      <View style={styles.row}>
        {(['minutes', 'seconds'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`programs.segment.${name}`)}
            keyboardType="number-pad"
            selectTextOnFocus
            style={styles.input}
          />
        ))}
      </View>
      {visibleFields.includes(values.loadField) && (
        <Controller
          control={control}
          name="loadField"
          render={({ field }) => (
            <Field
              label={t('programs.segment.load')}
              hint={t(`programs.segment.hints.${field.value}`)}
            >
              <ChoiceGroup
                label={t('programs.segment.load')}
                choices={LOAD_FIELDS.map((load) => ({
                  value: load,
                  label: t(`programs.segment.loads.${load}`),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      )}
      {visibleFields.map((field) => (
        <TargetInput key={field} control={control} field={field} isRamp={values.isRamp} />
      ))}
      {values.role === 'rest' ? (
        <AppText variant="label" tone="secondaryText">
          {t('programs.segment.restHint')}
        </AppText>
      ) : (
        <Controller
          control={control}
          name="isRamp"
          render={({ field }) => (
            <SwitchRow
              label={t('programs.segment.ramp')}
              description={t('programs.segment.rampHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {needsEffort(values, machineKinds) && (
        <Controller
          control={control}
          name="effort"
          render={({ field }) => (
            <ChoiceGroup
              label={t('programs.segment.effort')}
              isLabelVisible
              choices={EFFORTS.map((effort) => ({
                value: effort,
                label: t(`programs.efforts.${effort}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Button label={t('common.done')} onPress={() => void submitForm()} />
      {onDelete && (
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          label={t('programs.segment.delete')}
          onPress={deleteSegment}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  input: { flex: 1 },
});
