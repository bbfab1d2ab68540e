import type { Period, PeriodUnit } from '../../domain/progress/periods';
import { addDays } from '../../utils/dates';
import type { Formatter } from '../../utils/Formatter';

const MONTH_LABEL_INTERVAL_DAYS = 7;

/** Returns "Today", "Yesterday" or a date such as "Mon, Mar 8". */
export function formatDayName(formatter: Formatter, localDate: string, today: string): string {
  const { t } = formatter.options;
  if (localDate === today) return t('progress.today');
  if (localDate === addDays(today, -1)) return t('progress.yesterday');
  return formatter.formatDateParts(localDate, {
    weekday: 'short',
    ...getDateParts(localDate, today),
  });
}

export function formatPeriodName(
  formatter: Formatter,
  { unit, firstDate, lastDate }: Period,
  today: string,
): string {
  switch (unit) {
    case 'day':
      return formatDayName(formatter, firstDate, today);
    case 'week':
      return formatter.options.t('progress.dateRange', {
        first: formatter.formatDateParts(firstDate, getDateParts(firstDate, lastDate)),
        last: formatter.formatDateParts(lastDate, getDateParts(lastDate, today)),
      });
    case 'month':
      return formatter.formatDateParts(firstDate, { month: 'long', year: 'numeric' });
    case 'year':
      return getYear(firstDate);
  }
}

/** A month has no room for a label under every bar. */
export function formatAxisLabel(
  formatter: Formatter,
  chartUnit: PeriodUnit,
  barDate: string,
  barIndex: number,
): string | undefined {
  if (chartUnit === 'year') return formatter.formatDateParts(barDate, { month: 'narrow' });
  if (chartUnit !== 'month') return formatter.formatDateParts(barDate, { weekday: 'narrow' });
  return barIndex % MONTH_LABEL_INTERVAL_DAYS === 0 ? String(barIndex + 1) : undefined;
}

/** Includes the year only when it differs from that of `referenceDate`. */
function getDateParts(localDate: string, referenceDate: string): Intl.DateTimeFormatOptions {
  const parts = { day: 'numeric', month: 'short' } as const;
  return getYear(localDate) === getYear(referenceDate) ? parts : { ...parts, year: 'numeric' };
}

function getYear(localDate: string): string {
  return localDate.slice(0, 4);
}
