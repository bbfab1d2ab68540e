import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DietaryProfile } from '../../api/schemas/dietaryProfile';
import { AppText } from '../../components/AppText';
import { ChoiceButton } from '../../components/ChoiceButton';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { ALLERGEN_IDS } from '../../domain/allergens/allergenIds';
import { resolveAllergies } from '../../domain/allergens/resolveAllergies';
import { splitTerms } from '../../domain/allergens/termLists';
import { CheckboxGroup } from './CheckboxGroup';
import type { DietaryFormValues } from './dietaryForm';
import { formatAllergens } from './formatAllergens';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface AllergyFieldsProps {
  form: UseFormReturn<DietaryFormValues, unknown, DietaryProfile>;
}

export function AllergyFields({ form: { control, setValue } }: AllergyFieldsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [hasNoAllergies, allergenIds, otherAllergies] = useWatch({
    control,
    name: ['hasNoAllergies', 'allergenIds', 'otherAllergies'],
  });
  const choices = ALLERGEN_IDS.map((value) => ({
    value,
    label: t(`dietary.allergens.${value}`),
  })).sort((first, second) => first.label.localeCompare(second.label, i18n.language));

  function describeTypedAllergies(): string {
    const allergies = resolveAllergies(splitTerms(otherAllergies));
    if (allergies.length === 0) return t('dietary.otherAllergiesHint');
    const unrecognizedAllergies = allergies.filter(({ isRecognized }) => !isRecognized);
    const allergens = formatAllergens(t, allergies);
    return unrecognizedAllergies.length === 0
      ? t('dietary.checkedAs', { allergens })
      : t('dietary.checkedAsTyped', {
          allergens,
          words: formatAllergens(t, unrecognizedAllergies),
        });
  }

  function selectNoAllergies(): void {
    setValue('allergenIds', [], EDIT_OPTIONS);
    setValue('otherAllergies', '', EDIT_OPTIONS);
    setValue('hasNoAllergies', true, EDIT_OPTIONS);
  }

  function deselectNoAllergies(): void {
    setValue('hasNoAllergies', false, EDIT_OPTIONS);
  }

  function selectAllergens(ids: string[]): void {
    setValue('allergenIds', ids, EDIT_OPTIONS);
    deselectNoAllergies();
  }

  return (
    <Section title={t('dietary.allergies')}>
      <AppText tone="secondaryText">{t('dietary.allergiesHint')}</AppText>
      <ChoiceButton
        role="checkbox"
        label={t('dietary.noAllergies')}
        isSelected={hasNoAllergies}
        onPress={selectNoAllergies}
      />
      <CheckboxGroup
        label={t('dietary.allergies')}
        choices={choices}
        values={allergenIds}
        onChange={selectAllergens}
      />
      <FormTextField
        control={control}
        name="otherAllergies"
        label={t('dietary.otherAllergies')}
        hint={describeTypedAllergies()}
        autoCapitalize="none"
        onChangeText={deselectNoAllergies}
      />
    </Section>
  );
}
