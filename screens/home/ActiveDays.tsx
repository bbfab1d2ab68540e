import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import type { PeriodReport } from '../../domain/progress/activity';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';

/** One circle per day of `week`. An active day has a tick, and today has a strong outline. */
export function ActiveDays({ week }: { week: PeriodReport }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useToday();

  return (
    <View
      accessible
      role="img"
      aria-label={t('home.activeDayCount', { count: week.totals.activeDayCount })}
      style={styles.row}
    >
      {week.bars.map(({ period: { firstDate }, totals }) => {
        const isActive = totals.activeDayCount > 0;
        const borderColor = isActive || firstDate === today ? colors.primary : colors.track;
        return (
          <View key={firstDate} style={styles.day}>
            <View
              style={[
                styles.circle,
                { borderColor },
                isActive && { backgroundColor: colors.primary },
              ]}
            >
              {isActive && <Icon name="checkmark" size={18} color={colors.onPrimary} />}
            </View>
            <AppText variant="caption" style={firstDate === today && styles.today}>
              {formatter.formatDateParts(firstDate, { weekday: 'narrow' })}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: SPACING.xs },
  circle: {
    width: 32,
    height: 32,
    borderRadius: 16,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { fontWeight: '900' },
});
