import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { useAccountServices } from '../../../context/AccountServicesContext';
import type { WeightEntry } from '../../../domain/progress/weight';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useDiscardConfirmation } from '../../../hooks/useDiscardGuard';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLocalMutation } from '../../../hooks/useLocalQuery';
import { useProfile } from '../../../hooks/useProfile';
import { useToday } from '../../../hooks/useToday';
import { createNumberField, formatFieldValue, getWeightRule } from '../../../utils/numberFields';
import { DateField } from './DateField';

interface WeightSheetProps {
  /** Absent when the sheet adds an entry. */
  editedEntry?: WeightEntry;
  entries: readonly WeightEntry[];
  onClose: () => void;
}

export function WeightSheet({ editedEntry, entries, onClose }: WeightSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const showConfirmation = useConfirmation();
  const confirmDiscard = useDiscardConfirmation();
  const { weightLog } = useAccountServices();
  const formatter = useFormatter();
  const profile = useProfile();
  const today = useToday();
  const [localDate, setLocalDate] = useState(editedEntry?.localDate ?? today);

  const rule = getWeightRule(t, profile.units);
  const form = useForm({
    defaultValues: { kg: formatFieldValue(editedEntry?.kg, i18n.language, rule.factor) },
    resolver: zodResolver(z.object({ kg: createNumberField(rule) })),
  });
  const hasChanges = form.formState.isDirty || (editedEntry && editedEntry.localDate !== localDate);
  const replacedEntry = entries.find(
    (entry) => entry.localDate === localDate && entry.id !== editedEntry?.id,
  );

  const saving = useLocalMutation((kg: number) =>
    weightLog.saveWeight(localDate, kg, editedEntry?.localDate),
  );
  const deletion = useLocalMutation((entry: WeightEntry) =>
    weightLog.deleteWeight(entry.localDate),
  );
  const submitForm = form.handleSubmit(({ kg }) => saving.mutate(kg, { onSuccess: onClose }));

  async function confirmClose(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  async function confirmDelete(entry: WeightEntry): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('weight.deleteTitle'),
      message: t('weight.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(entry, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={t(editedEntry ? 'weight.edit' : 'weight.add')}
      onClose={() => void confirmClose()}
    >
      <FormTextField
        control={form.control}
        name="kg"
        label={t('weight.field', { unit: formatter.formatWeight(profile.weightKg).unit })}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={() => void submitForm()}
      />
      <DateField
        localDate={localDate}
        maxDate={today}
        onChange={setLocalDate}
        hint={
          replacedEntry &&
          t('weight.replaces', { weight: formatter.formatWeight(replacedEntry.kg).text })
        }
      />
      <Button
        label={t('common.save')}
        isLoading={saving.isPending}
        onPress={() => void submitForm()}
      />
      {editedEntry && (
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          label={t('common.delete')}
          isLoading={deletion.isPending}
          onPress={() => void confirmDelete(editedEntry)}
        />
      )}
    </Sheet>
  );
}
