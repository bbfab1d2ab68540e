import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SIZE } from '../../context/theme';
import { listDates } from '../../domain/health/intervals';
import { getPeriod, shiftPeriod } from '../../domain/progress/periods';
import { useFormatter } from '../../hooks/useFormatter';
import type { DatePickerProps } from '../../services/progress/DatePicker';

/** Stands in for the system's calendar, which has no browser implementation. */
export function FakeDatePicker({
  localDate,
  maxDate,
  firstWeekday,
  accentColor,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const formatter = useFormatter();
  const [month, setMonth] = useState(getPeriod('month', localDate, firstWeekday));
  const { firstDate } = getPeriod('week', month.firstDate, firstWeekday);

  function selectDate(date: string): void {
    onClose();
    onChange(date);
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Earlier month"
          onPress={() => setMonth(shiftPeriod(month, -1))}
        />
        <AppText variant="strong">
          {formatter.formatDateParts(month.firstDate, { month: 'long', year: 'numeric' })}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Later month"
          isDisabled={month.lastDate >= maxDate}
          onPress={() => setMonth(shiftPeriod(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {listDates({ ...month, firstDate }).map((date) => (
          <View key={date} style={styles.cell}>
            {date >= month.firstDate && (
              <Touchable
                aria-label={date}
                disabled={date > maxDate}
                onPress={() => selectDate(date)}
                style={[styles.day, date === localDate && { backgroundColor: accentColor }]}
              >
                <AppText tone={date === localDate ? 'onPrimary' : 'text'}>
                  {Number(date.slice(-2))}
                </AppText>
              </Touchable>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
  day: {
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.choice,
  },
});
