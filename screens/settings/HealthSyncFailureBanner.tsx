import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useAction } from '../../hooks/useAction';

export function HealthSyncFailureBanner(): ReactElement {
  const { t } = useTranslation();
  const { healthSync } = useAccountServices();
  const retry = useAction(() => healthSync.syncAll());
  return (
    <Banner
      tone="danger"
      title={t('health.failedTitle')}
      message={t('health.failedMessage')}
      action={{ label: t('common.retry'), isLoading: retry.isPending, onPress: retry.mutate }}
    />
  );
}
