import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { SPACING } from '../../../context/theme';
import { KMH_PER_SPEED_UNIT, SPEED_UNITS } from '../../../domain/control/settings';
import type { SpeedUnit } from '../../../domain/device';
import { useFormatter } from '../../../hooks/useFormatter';

interface ConsoleSpeedAnswersProps {
  /** A speed whose unit is in question. */
  rawSpeed: number;
  /** Receives the unit of `rawSpeed`, or `undefined` for "No display". */
  onAnswer: (unit: SpeedUnit | undefined) => void;
}

/** Each answer names its speed in both units, because a console can be set to display either. */
export function ConsoleSpeedAnswers({
  rawSpeed,
  onAnswer,
}: ConsoleSpeedAnswersProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function describeSpeed(speedKmh: number): string {
    return t('controls.consoleSpeed.answer', {
      kmh: formatter.formatNumber(speedKmh, 1),
      mph: formatter.formatNumber(speedKmh / KMH_PER_SPEED_UNIT.mph, 1),
    });
  }

  return (
    <View style={styles.row}>
      {SPEED_UNITS.map((unit) => (
        <Button
          key={unit}
          variant="outline"
          shape="tile"
          label={describeSpeed(rawSpeed * KMH_PER_SPEED_UNIT[unit])}
          onPress={() => onAnswer(unit)}
          style={styles.speed}
        />
      ))}
      <Button
        variant="outline"
        shape="tile"
        label={t('controls.consoleSpeed.noDisplay')}
        onPress={() => onAnswer(undefined)}
        style={styles.noDisplay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  speed: { flex: 3 },
  noDisplay: { flex: 2 },
});
