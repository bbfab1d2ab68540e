import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ProfileFields } from '../account/ProfileFields';
import { useProfileEditor } from './useProfileEditor';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, saveButtonProps } = useProfileEditor();
  return (
    <Screen
      title={t('settings.links.Profile')}
      hasBackButton
      footer={<Button {...saveButtonProps} />}
    >
      <ProfileFields control={control} />
      <FormTextField
        control={control}
        name="thresholdPowerW"
        label={t('profile.thresholdPower')}
        hint={t('profile.thresholdPowerHint')}
        placeholder={t('profile.optional')}
        inputMode="numeric"
      />
    </Screen>
  );
}
