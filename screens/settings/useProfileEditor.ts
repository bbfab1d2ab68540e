import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import type { ButtonProps } from '../../components/Button';
import { useAccountServices } from '../../context/AccountServicesContext';
import type { Profile } from '../../domain/profile';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLocalMutation } from '../../hooks/useLocalQuery';
import { useProfile } from '../../hooks/useProfile';
import { useProfileForm, type ProfileForm } from '../account/useProfileForm';

interface ProfileEditor {
  control: ProfileForm['control'];
  saveButtonProps: ButtonProps;
}

/** A form on the stored profile that saves the edited fields and asks before it discards them. */
export function useProfileEditor(): ProfileEditor {
  const { t } = useTranslation();
  const { updateProfile, weightLog, calendar } = useAccountServices();
  const form = useProfileForm(useProfile());
  const { dirtyFields, isDirty } = form.formState;
  useDiscardGuard(isDirty);

  const save = useLocalMutation(async (changes: Partial<Profile>) => {
    await updateProfile(changes);
    if (changes.weightKg !== undefined) {
      await weightLog.saveWeight(calendar.store.getState().today, changes.weightKg);
    }
    form.reset(form.getValues());
    Toast.show({ type: 'success', text1: t('profile.saved') });
  });
  // An unedited field is left out, because its text is rounded.
  const submitForm = form.handleSubmit((profile) =>
    save.mutate(
      Object.fromEntries(
        Object.entries(profile).filter(([field]) => dirtyFields[field as keyof Profile]),
      ),
    ),
  );

  return {
    control: form.control,
    saveButtonProps: {
      label: t('common.save'),
      isDisabled: !isDirty,
      isLoading: save.isPending,
      onPress: () => void submitForm(),
    },
  };
}
