import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { RowText } from '../../../components/RowText';
import { SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { MachineKind } from '../../../domain/machine';
import type { RankedEffort } from '../../../domain/records/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatEffortValue, getEffortTitle } from '../effortDisplay';
import { joinDetails } from '../joinDetails';

interface BestEffortRowProps {
  effort: RankedEffort;
  machineKind: MachineKind;
}

const BADGE_SIZE = 36;
const EFFORT_ICONS = {
  distance: 'stopwatch-outline',
  power: 'flash-outline',
  duration: 'hourglass-outline',
} as const;

export function BestEffortRow({ effort, machineKind }: BestEffortRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { category, value, recordStatus, previousBestValue } = effort;
  const title = getEffortTitle(formatter, machineKind, category);
  const valueText = formatEffortValue(formatter, machineKind, category, value);
  const isCurrentRecord = recordStatus === 'current';

  function describeRecord(): string | undefined {
    if (!isCurrentRecord || previousBestValue === undefined)
      return recordStatus && t(`records.status.${recordStatus}`);
    const margin = Math.abs(value - previousBestValue);
    return t('records.improvement', {
      margin: formatEffortValue(formatter, machineKind, category, margin),
    });
  }

  const subtitle = describeRecord();
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails([`${title}: ${valueText}`, subtitle], ', ')}
      style={styles.row}
    >
      <View
        style={[styles.badge, { backgroundColor: isCurrentRecord ? colors.primary : colors.track }]}
      >
        <Icon
          name={recordStatus ? 'trophy' : EFFORT_ICONS[category.type]}
          size={18}
          color={isCurrentRecord ? colors.onPrimary : colors.text}
        />
      </View>
      <RowText title={title} subtitle={subtitle} value={valueText} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
