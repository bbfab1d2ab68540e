import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DIETARY_PREFERENCES, type DietaryProfile } from '../../api/schemas/dietaryProfile';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useServices } from '../../context/ServicesContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { describeRequestError } from '../account/describeRequestError';
import { AllergyFields } from './AllergyFields';
import { CheckboxGroup } from './CheckboxGroup';
import { convertToFormValues, createDietaryFormSchema } from './dietaryForm';
import { useSaveDietaryProfile } from './useDietaryProfile';

interface DietaryProfileEditorProps {
  profile: DietaryProfile | null;
  saveLabel: string;
  onSaved: () => void;
}

export function DietaryProfileEditor({
  profile,
  saveLabel,
  onSaved,
}: DietaryProfileEditorProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const save = useSaveDietaryProfile();
  const form = useForm({
    // A reload updates the fields that the user has not edited.
    values: convertToFormValues(profile),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    resolver: zodResolver(createDietaryFormSchema(t)),
  });
  const { isDirty, errors } = form.formState;
  const submitForm = form.handleSubmit((editedProfile) => save.mutate(editedProfile));
  const errorMessage =
    errors.hasNoAllergies?.message ??
    (save.error && describeRequestError(t, save.error, clock.getTimeMs()));

  // `onSaved` leaves the screen, so it runs after the render that turns the discard guard off.
  useDiscardGuard(isDirty && !save.isSuccess);
  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (save.isSuccess) notifySaved();
  }, [save.isSuccess]);

  return (
    <Screen
      title={t('dietary.title')}
      hasBackButton
      footer={
        <>
          {errorMessage ? <Banner tone="danger" title={errorMessage} /> : null}
          <Button label={saveLabel} isLoading={save.isPending} onPress={() => void submitForm()} />
        </>
      }
    >
      <AllergyFields form={form} />
      <Section title={t('dietary.preferences')}>
        <Controller
          control={form.control}
          name="preferences"
          render={({ field }) => (
            <CheckboxGroup
              label={t('dietary.preferences')}
              choices={DIETARY_PREFERENCES.map((value) => ({
                value,
                label: t(`dietary.preferenceNames.${value}`),
              }))}
              values={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={form.control}
          name="notes"
          label={t('dietary.notes')}
          hint={t('dietary.notesHint')}
          multiline
        />
      </Section>
    </Screen>
  );
}
