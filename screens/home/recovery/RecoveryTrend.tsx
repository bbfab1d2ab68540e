import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { createValueAxis } from '../../../components/charts/axes';
import { LineChart } from '../../../components/charts/LineChart';
import { ReferenceLegend } from '../../../components/charts/ReferenceLegend';
import type { RecoveryDay } from '../../../domain/recovery/recoveryDay';
import { MAX_SCORE } from '../../../domain/recovery/recoveryScore';
import { useFormatter } from '../../../hooks/useFormatter';
import { calculateMean } from '../../../utils/statistics';

/** `days` are oldest first. */
export function RecoveryTrend({ days }: { days: readonly RecoveryDay[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const scores = days.flatMap(({ score }) => score ?? []);
  if (scores.length === 0)
    return <AppText tone="secondaryText">{t('recovery.trend.empty')}</AppText>;

  const average = Math.round(calculateMean(scores));
  const lastIndex = days.length - 1;
  const tickIndexes = [0, Math.round(lastIndex / 2), lastIndex];
  const ticks = days.flatMap(({ localDate }, index) =>
    tickIndexes.includes(index)
      ? {
          value: index,
          label: formatter.formatDateParts(localDate, { day: 'numeric', month: 'short' }),
        }
      : [],
  );

  return (
    <>
      <LineChart
        summary={t('recovery.trend.summary', {
          average,
          min: Math.min(...scores),
          max: Math.max(...scores),
        })}
        xAxis={{ domain: [0, lastIndex], ticks }}
        yAxis={createValueAxis([0, MAX_SCORE], String)}
        points={days.map(({ score }, index) => ({ x: index, y: score }))}
        referenceValue={average}
        isLastPointMarked
      />
      <ReferenceLegend label={t('recovery.trend.average', { score: average })} />
    </>
  );
}
