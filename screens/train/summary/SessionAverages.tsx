import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import type { Session } from '../../../domain/session/types';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  describeMetric,
  EFFORT_METRICS,
  getSessionAverage,
  type DisplayMetric,
} from '../metricDisplay';
import { StatisticGrid } from './StatisticGrid';

export function SessionAverages({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { machineKind } = session;
  const metrics: DisplayMetric[] = [...EFFORT_METRICS[machineKind], 'hr'];
  const quantities = metrics
    .filter((metric) => getSessionAverage(session, metric) !== undefined)
    .map((metric) =>
      describeMetric(formatter, machineKind, metric, getSessionAverage(session, metric)),
    );
  if (quantities.length === 0) return null;

  return (
    <Card title={t('summary.averages')}>
      <StatisticGrid quantities={quantities} />
    </Card>
  );
}
