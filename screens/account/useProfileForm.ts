import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { getBirthYearRange } from '../../domain/birthYear';
import type { Profile } from '../../domain/profile';
import {
  createProfileFormSchema,
  formatProfileFormValues,
  type ProfileFormValues,
} from './profileForm';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, Profile>;

export function useCurrentYear(): number {
  return new Date(useServices().clock.getTimeMs()).getFullYear();
}

export function useProfileForm(
  initialProfile: Partial<Profile> & Pick<Profile, 'units'>,
): ProfileForm {
  const { t, i18n } = useTranslation();
  const birthYearRange = getBirthYearRange(useCurrentYear(), initialProfile.birthYear);
  return useForm<ProfileFormValues, unknown, Profile>({
    defaultValues: formatProfileFormValues(t, i18n.language, initialProfile),
    // The rules depend on the `units` field, so the schema is built for each validation.
    resolver: (values, context, options) =>
      zodResolver(createProfileFormSchema(t, values.units, birthYearRange))(
        values,
        context,
        options,
      ),
  });
}
