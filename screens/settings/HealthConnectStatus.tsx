import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useServices } from '../../context/ServicesContext';
import { isPermissionMissing, listEnabledTypes } from '../../domain/health/access';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import { HealthSyncFailureBanner } from './HealthSyncFailureBanner';

/** Says whether Health Connect works, and offers the next step when it does not. */
export function HealthConnectStatus(): ReactElement {
  const { t } = useTranslation();
  const { healthStore } = useServices();
  const { healthSync } = useAccountServices();
  const { access, hasSyncFailed } = useStore(healthSync.store);
  const enabledTypes = listEnabledTypes(usePreferences().disabledHealthDataTypes);
  const installation = useAction(() => healthStore.openInstallPage());
  const permissionRequest = useAction(() => healthSync.requestPermissions());

  if (hasSyncFailed) {
    return <HealthSyncFailureBanner />;
  }
  if (!access) return <LoadingIndicator />;

  const { availability } = access;
  if (availability !== 'available') {
    return (
      <EmptyState
        icon="heart-outline"
        title={t(`health.availability.${availability}.title`)}
        message={t(`health.availability.${availability}.message`)}
        action={
          availability === 'unsupported'
            ? undefined
            : {
                label: t(`health.availability.${availability}.action`),
                onPress: installation.mutate,
              }
        }
      />
    );
  }
  if (enabledTypes.some((dataType) => isPermissionMissing(access, dataType))) {
    return (
      <Banner
        icon="lock-closed-outline"
        title={t('health.permissionTitle')}
        message={t('health.permissionMessage')}
        action={{
          label: t('health.allow'),
          isLoading: permissionRequest.isPending,
          onPress: permissionRequest.mutate,
        }}
      />
    );
  }
  return (
    <Banner
      icon="checkmark-circle"
      title={t('health.connected')}
      message={t('health.connectedMessage')}
    />
  );
}
