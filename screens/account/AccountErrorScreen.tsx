import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { SwitchAccountButton } from './SwitchAccountButton';

export function AccountErrorScreen(): ReactElement {
  const { t } = useTranslation();
  const { accountManager } = useServices();
  const retry = useAction(() => accountManager.restoreAccount());
  return (
    <Screen title={t('common.appName')} titleVariant="wordmark" footer={<SwitchAccountButton />}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('account.openFailedTitle')}
        message={t('account.openFailedMessage')}
        action={{ label: t('common.retry'), isLoading: retry.isPending, onPress: retry.mutate }}
      />
    </Screen>
  );
}
