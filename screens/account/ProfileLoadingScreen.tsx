import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Screen } from '../../components/Screen';
import { useAccountServices } from '../../context/AccountServicesContext';
import { SwitchAccountButton } from './SwitchAccountButton';

/** Shown on an account's first sign-in on this phone, until the server has sent its profile. */
export function ProfileLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const { profileSync } = useAccountServices();
  const hasSyncFailed = useStore(profileSync.store, (state) => state.hasSyncFailed);
  return (
    <Screen
      title={t('common.appName')}
      titleVariant="wordmark"
      footer={hasSyncFailed && <SwitchAccountButton />}
    >
      {hasSyncFailed ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('account.profileFailed')}
          message={t('account.errors.network')}
          action={{ label: t('common.retry'), onPress: () => void profileSync.syncProfile() }}
        />
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}
