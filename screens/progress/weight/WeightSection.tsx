import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { useAccountServices } from '../../../context/AccountServicesContext';
import type { WeightEntry } from '../../../domain/progress/weight';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { WeightCard } from './WeightCard';
import { WeightSheet } from './WeightSheet';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

export function WeightSection(): ReactElement {
  const { t } = useTranslation();
  const { weightLog } = useAccountServices();
  const formatter = useFormatter();
  const query = useLocalQuery(['weightEntries'], () => weightLog.listEntries());
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [sheet, setSheet] = useState<{ editedEntry?: WeightEntry }>();

  function renderRow(entry: WeightEntry): ReactElement {
    const weight = formatter.formatWeight(entry.kg).text;
    const date = formatter.formatDate(entry.localDate);
    return (
      <ListRow
        key={entry.id}
        aria-label={`${weight}, ${date}`}
        title={weight}
        trailing={
          <AppText variant="label" tone="secondaryText">
            {date}
          </AppText>
        }
        onPress={() => setSheet({ editedEntry: entry })}
      />
    );
  }

  return (
    <Section title={t('weight.title')}>
      <QueryView query={query}>
        {(entries) => (
          <>
            <WeightCard entries={entries} />
            <Button icon="add" label={t('weight.add')} onPress={() => setSheet({})} />
            {entries.slice(0, rowCount).map(renderRow)}
            {entries.length > rowCount && (
              <Button
                variant="plain"
                shape="pill"
                label={t('weight.showMore')}
                onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
              />
            )}
            {sheet && (
              <WeightSheet {...sheet} entries={entries} onClose={() => setSheet(undefined)} />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
