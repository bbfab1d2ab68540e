import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SPACING } from '../../context/theme';
import { shiftPeriod, type Period } from '../../domain/progress/periods';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { formatPeriodName } from './periodLabels';

interface PeriodPagerProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodPager({ period, onChange }: PeriodPagerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t('progress.earlier')}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <AppText variant="strong" role="heading" aria-live="polite" isCentered style={styles.name}>
        {formatPeriodName(formatter, period, today)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('progress.later')}
        isDisabled={period.lastDate >= today}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the padding of the arrows' touch targets.
  row: { flexDirection: 'row', alignItems: 'center', margin: -SPACING.sm },
  name: { flex: 1 },
});
