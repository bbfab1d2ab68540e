import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { useAccountServices } from '../../context/AccountServicesContext';
import type { MachineKind } from '../../domain/machine';
import { getCategoryId } from '../../domain/records/categories';
import type { PersonalRecord } from '../../domain/records/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { RecordList } from '../../services/records/PersonalRecords';
import { formatEffortValue, getEffortTitle } from '../train/effortDisplay';

export function RecordsSection(): ReactElement {
  const { t } = useTranslation();
  const { personalRecords } = useAccountServices();
  const query = useLocalQuery(['personalRecords'], () => personalRecords.listRecords());
  return (
    <Section title={t('records.title')}>
      <QueryView query={query}>{(recordList) => <RecordsByKind {...recordList} />}</QueryView>
    </Section>
  );
}

function RecordsByKind({ records, isComplete }: RecordList): ReactElement {
  const { t } = useTranslation();
  const [selectedKind, setSelectedKind] = useState<MachineKind>();
  const machineKinds = [...new Set(records.map((record) => record.machineKind))];
  // A deletion can remove the last session of the selected kind.
  const visibleKind = machineKinds.find((kind) => kind === selectedKind) ?? machineKinds[0];

  if (isComplete && records.length === 0) {
    return (
      <EmptyState
        icon="trophy-outline"
        title={t('records.empty.title')}
        message={t('records.empty.message')}
      />
    );
  }
  return (
    <>
      {!isComplete && <Banner icon="hourglass-outline" title={t('records.pending')} />}
      {visibleKind && (
        <ChoiceGroup
          layout="chips"
          label={t('records.machineKind')}
          choices={machineKinds.map((kind) => ({ value: kind, label: t(`deviceKinds.${kind}`) }))}
          value={visibleKind}
          onChange={setSelectedKind}
        />
      )}
      {records
        .filter((record) => record.machineKind === visibleKind)
        .map((record) => (
          <RecordRow key={getCategoryId(record.category)} {...record} />
        ))}
    </>
  );
}

function RecordRow({
  category,
  value,
  machineKind,
  sessionId,
  localDate,
}: PersonalRecord): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const title = getEffortTitle(formatter, machineKind, category);
  const valueText = formatEffortValue(formatter, machineKind, category, value);
  const date = formatter.formatDate(localDate);
  return (
    <ListRow
      title={title}
      subtitle={date}
      aria-label={`${title}: ${valueText}, ${date}`}
      value={valueText}
      onPress={() => navigation.navigate('SessionSummary', { sessionId })}
    />
  );
}
