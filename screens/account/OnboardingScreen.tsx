import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useServices } from '../../context/ServicesContext';
import { getBirthYearRange } from '../../domain/birthYear';
import { estimateMaxHr, type Profile } from '../../domain/profile';
import { useLocalMutation } from '../../hooks/useLocalQuery';
import { ProfileFields } from './ProfileFields';
import { SwitchAccountButton } from './SwitchAccountButton';
import { UnitsPicker } from './UnitsPicker';
import { useCurrentYear, useProfileForm } from './useProfileForm';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { profileSync, weightLog, calendar } = useAccountServices();
  const currentYear = useCurrentYear();
  const form = useProfileForm({ units: useServices().deviceLocale.units });
  const save = useLocalMutation(async (profile: Profile) => {
    await profileSync.createProfile(profile);
    await weightLog.saveWeight(calendar.store.getState().today, profile.weightKg);
  });
  const submitForm = form.handleSubmit((profile) => save.mutate(profile));

  function prefillMaxHr(birthYearText: string): void {
    const birthYear = Number(birthYearText);
    const { min, max } = getBirthYearRange(currentYear);
    if (birthYear >= min && birthYear <= max && !form.getFieldState('maxHr').isTouched) {
      const maxHr = estimateMaxHr(currentYear - birthYear);
      form.setValue('maxHr', String(maxHr), { shouldValidate: true });
    }
  }

  return (
    <Screen title={t('onboarding.title')}>
      <AppText tone="secondaryText" isCentered>
        {t('onboarding.introduction')}
      </AppText>
      <Controller
        control={form.control}
        name="units"
        render={({ field }) => <UnitsPicker value={field.value} onChange={field.onChange} />}
      />
      <ProfileFields control={form.control} onChangeBirthYear={prefillMaxHr} />
      <Banner
        icon="phone-portrait-outline"
        title={t('onboarding.localTitle')}
        message={t('onboarding.localMessage')}
      />
      <Button
        label={t('common.continue')}
        isLoading={save.isPending}
        onPress={() => void submitForm()}
      />
      <SwitchAccountButton />
    </Screen>
  );
}
