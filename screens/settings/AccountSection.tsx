import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useHasLiveSession } from '../../hooks/useLiveSession';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accountManager } = useServices();
  const showConfirmation = useConfirmation();
  const { account } = useAccountServices();
  const hasLiveSession = useHasLiveSession();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const signOut = useAction(async () => {
    const isConfirmed = await showConfirmation({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) await accountManager.signOut();
  });

  return (
    <Section title={t('account.title')}>
      {account.email !== undefined && (
        <AppText tone="secondaryText">{t('account.signedInAs', { email: account.email })}</AppText>
      )}
      <ListRow
        title={t('privacy.title')}
        leading={<Icon name="shield-checkmark-outline" />}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Button
        variant="outline"
        label={t('account.signOut')}
        isDisabled={hasLiveSession}
        onPress={signOut.mutate}
      />
      <Button
        variant="dangerOutline"
        label={t('account.delete')}
        isDisabled={hasLiveSession}
        onPress={() => setIsDeleteSheetOpen(true)}
      />
      {hasLiveSession && (
        <AppText variant="label" tone="secondaryText" isCentered>
          {t('account.endWorkoutFirst')}
        </AppText>
      )}
      {isDeleteSheetOpen && <DeleteAccountSheet onClose={() => setIsDeleteSheetOpen(false)} />}
    </Section>
  );
}
