import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createValueAxis } from '../../../components/charts/axes';
import { LineChart } from '../../../components/charts/LineChart';
import { ReferenceLegend } from '../../../components/charts/ReferenceLegend';
import type { WeightEntry } from '../../../domain/progress/weight';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import { KG_PER_POUND } from '../../../utils/units';

/** In kilograms or pounds. It keeps the goal line off the edge of the chart. */
const GOAL_MARGIN = 0.5;

/** `entries` are newest first. */
export function WeightChart({ entries }: { entries: readonly WeightEntry[] }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { goalWeightKg, units } = useProfile();
  const oldest = entries.at(-1);
  const latest = entries.at(0);
  if (!oldest || !latest) return null;

  const kgPerUnit = units === 'metric' ? 1 : KG_PER_POUND;
  const goal = goalWeightKg && goalWeightKg / kgPerUnit;
  const goalExtent = goal === undefined ? [] : [goal - GOAL_MARGIN, goal + GOAL_MARGIN];
  const points = entries
    .map(({ localDate, kg }) => ({ x: Date.parse(localDate), y: kg / kgPerUnit }))
    .reverse();
  const tickDates = [...new Set([oldest.localDate, latest.localDate])];

  return (
    <>
      <LineChart
        summary={t('weight.chartSummary', {
          first: formatter.formatWeight(oldest.kg).text,
          firstDate: formatter.formatDate(oldest.localDate),
          last: formatter.formatWeight(latest.kg).text,
          lastDate: formatter.formatDate(latest.localDate),
        })}
        xAxis={{
          domain: [Date.parse(oldest.localDate), Date.parse(latest.localDate)],
          ticks: tickDates.map((date) => ({
            value: Date.parse(date),
            label: formatter.formatDate(date),
          })),
        }}
        yAxis={createValueAxis([...points.map(({ y }) => y), ...goalExtent], (value) =>
          formatter.formatNumber(value),
        )}
        points={points}
        referenceValue={goal}
        isLastPointMarked
      />
      {goalWeightKg !== undefined && (
        <ReferenceLegend
          label={t('weight.goalLegend', { weight: formatter.formatWeight(goalWeightKg).text })}
        />
      )}
    </>
  );
}
