import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useHasLiveSession } from '../../hooks/useLiveSession';

export const BACKUP_MUTATION_KEY = ['backup'];

export function BackupButton(): ReactElement {
  const { t } = useTranslation();
  const { backupExporter } = useAccountServices();
  const hasLiveSession = useHasLiveSession();
  // A failure stays in view, unlike a toast: the next step may be to delete the account.
  const backup = useMutation({
    mutationKey: BACKUP_MUTATION_KEY,
    mutationFn: () => backupExporter.shareBackup(),
  });

  return (
    <>
      {hasLiveSession && <Banner title={t('data.endWorkoutFirst')} />}
      {backup.isError && (
        <Banner tone="danger" title={t('data.backup.failed')} message={t('common.actionFailed')} />
      )}
      <Button
        icon="share-outline"
        label={t(backup.isPending ? 'data.backup.progress' : 'data.backup.action')}
        isLoading={backup.isPending}
        isDisabled={hasLiveSession}
        onPress={backup.mutate}
      />
    </>
  );
}
