import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { QueryView } from '../../../components/QueryView';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { getCategoryId } from '../../../domain/records/categories';
import { getSplitUnit } from '../../../domain/records/splits';
import type { Session } from '../../../domain/session/types';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useProfile } from '../../../hooks/useProfile';
import type { SessionAnalysis } from '../../../services/records/PersonalRecords';
import { BestEffortRow } from './BestEffortRow';
import { SplitsCard } from './SplitsCard';

export function SessionRecords({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { personalRecords } = useAccountServices();
  const { machineKind } = session;
  const splitUnit = getSplitUnit(machineKind, useProfile().units);
  const query = useLocalQuery(['sessionAnalysis', session.id, splitUnit], () =>
    personalRecords.getSessionAnalysis(session, splitUnit),
  );

  function renderAnalysis({ efforts, splits }: SessionAnalysis): ReactElement {
    // The overview shows the duration already, so it is repeated only as a record.
    const visibleEfforts = efforts.filter(
      ({ category, recordStatus }) => category.type !== 'duration' || recordStatus !== undefined,
    );
    return (
      <>
        {visibleEfforts.length > 0 && (
          <Card title={t('records.bestEfforts')}>
            {visibleEfforts.map((effort) => (
              <BestEffortRow
                key={getCategoryId(effort.category)}
                effort={effort}
                machineKind={machineKind}
              />
            ))}
          </Card>
        )}
        {splits.length > 0 && <SplitsCard splits={splits} machineKind={machineKind} />}
      </>
    );
  }

  return <QueryView query={query}>{renderAnalysis}</QueryView>;
}
