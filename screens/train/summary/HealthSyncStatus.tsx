import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { getSyncStatus } from '../../../domain/health/syncStatus';
import type { Session } from '../../../domain/session/types';
import { useHealthAccess } from '../../../hooks/useHealthAccess';
import { usePreferences } from '../../../hooks/usePreferences';
import { HealthSyncFailureBanner } from '../../settings/HealthSyncFailureBanner';

const STATUS_ICONS = {
  synced: 'checkmark-circle',
  partlyDisabled: 'checkmark-circle',
  pending: 'sync',
  disabled: 'remove-circle-outline',
} as const;

export function HealthSyncStatus({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const access = useHealthAccess();
  const { disabledHealthDataTypes } = usePreferences();
  if (session.source === 'imported') return null;

  const status = getSyncStatus(session.hcSyncState, access, disabledHealthDataTypes);
  const openSettings = (): void => navigation.navigate('HealthConnect');
  const settingsAction = {
    label: t('common.openSettings'),
    variant: 'outline',
    onPress: openSettings,
  } as const;

  switch (status) {
    case 'unsupported':
      return null;
    case 'missing':
    case 'outdated':
      return (
        <Banner
          icon="heart-outline"
          title={t(`health.availability.${status}.title`)}
          message={t(`health.availability.${status}.message`)}
          action={settingsAction}
        />
      );
    case 'denied':
    case 'partlyDenied':
      return (
        <Banner
          icon="heart-outline"
          title={t(`health.status.${status}`)}
          message={t('health.deniedMessage')}
          action={settingsAction}
        />
      );
    case 'failed':
      return <HealthSyncFailureBanner />;
    default:
      return (
        <ListRow
          title={t('health.title')}
          subtitle={t(`health.status.${status}`)}
          leading={<Icon name={STATUS_ICONS[status]} />}
          onPress={openSettings}
        />
      );
  }
}
