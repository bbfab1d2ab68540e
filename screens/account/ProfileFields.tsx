import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';
import { PickerField } from '../../components/PickerField';
import { SEXES } from '../../domain/profile';
import type { ProfileForm } from './useProfileForm';

interface ProfileFieldsProps {
  control: ProfileForm['control'];
  onChangeBirthYear?: (text: string) => void;
}

/** The fields that Onboarding and Profile share. */
export function ProfileFields({ control, onChangeBirthYear }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isMetric = useWatch({ control, name: 'units' }) === 'metric';
  const unit = t(isMetric ? 'units.kg' : 'units.lb');
  const sexChoices = SEXES.map((sex) => ({ value: sex, label: t(`profile.sexes.${sex}`) }));

  return (
    <>
      <FormTextField
        control={control}
        name="birthYear"
        label={t('profile.birthYear')}
        inputMode="numeric"
        onChangeText={onChangeBirthYear}
      />
      <Controller
        control={control}
        name="sex"
        render={({ field }) => (
          <PickerField
            label={t('profile.sex')}
            choices={sexChoices}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="heightCm"
        label={t(isMetric ? 'profile.heightCm' : 'profile.heightImperial')}
        hint={isMetric ? undefined : t('profile.heightImperialHint')}
        keyboardType={isMetric ? 'decimal-pad' : 'numbers-and-punctuation'}
      />
      <FormTextField
        control={control}
        name="weightKg"
        label={t('profile.weight', { unit })}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="goalWeightKg"
        label={t('profile.goalWeight', { unit })}
        placeholder={t('profile.optional')}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="maxHr"
        label={t('profile.maxHr')}
        hint={t('profile.maxHrHint')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="restingHr"
        label={t('profile.restingHr')}
        placeholder={t('profile.optional')}
        inputMode="numeric"
      />
    </>
  );
}
