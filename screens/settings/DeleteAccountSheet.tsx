import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useServices } from '../../context/ServicesContext';
import { RequestErrorBanner } from '../account/RequestErrorBanner';
import { BACKUP_MUTATION_KEY, BackupButton } from './BackupButton';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { accountManager } = useServices();
  const accountServices = useAccountServices();
  const deletion = useMutation({ mutationFn: () => accountManager.deleteAccount(accountServices) });
  // Deletion closes the database, which would fail a backup in progress.
  const isBackingUp = useIsMutating({ mutationKey: BACKUP_MUTATION_KEY }) > 0;
  return (
    <Sheet title={t('account.deleteTitle')} onClose={onClose}>
      <AppText>{t('account.deleteMessage')}</AppText>
      <BackupButton />
      <RequestErrorBanner error={deletion.error} onRetry={deletion.mutate} />
      <Button
        variant="danger"
        label={t('account.deleteConfirm')}
        isLoading={deletion.isPending}
        isDisabled={isBackingUp}
        onPress={deletion.mutate}
      />
    </Sheet>
  );
}
