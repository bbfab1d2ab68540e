import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useAction } from '../../hooks/useAction';
import { useHasLiveSession } from '../../hooks/useLiveSession';
import { BackupButton } from './BackupButton';
import { ImportSheet } from './data/ImportSheet';
import { RestoreSheet } from './data/RestoreSheet';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { activityImporter, backupRestorer } = useAccountServices();
  const hasLiveSession = useHasLiveSession();
  const importing = useAction(() => activityImporter.importFiles());
  const restoring = useAction(() => backupRestorer.previewBackup());
  const isDisabled = hasLiveSession || importing.isPending || restoring.isPending;

  return (
    <Section title={t('data.title')}>
      <AppText tone="secondaryText">{t('data.intro')}</AppText>
      <BackupButton />
      <ListRow
        title={t('data.restore.action')}
        subtitle={t('data.restore.hint')}
        leading={<Icon name="refresh" />}
        isDisabled={isDisabled}
        onPress={restoring.mutate}
      />
      <ListRow
        title={t('data.import.action')}
        subtitle={t('data.import.hint')}
        leading={<Icon name="download-outline" />}
        isDisabled={isDisabled}
        onPress={importing.mutate}
      />
      <ImportSheet />
      <RestoreSheet />
    </Section>
  );
}
