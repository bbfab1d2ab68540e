import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SIZE, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { acceptsTarget } from '../../../domain/control/availability';
import type { CalibrationStep } from '../../../services/control/Calibration';
import type { ConnectedMachine } from '../../../services/devices/types';

/** A step is skipped on a machine that accepts no target for its `setting`. */
const STEPS = [
  { name: 'start', setting: undefined },
  { name: 'speed', setting: 'speedKmh' },
  { name: 'question', setting: 'speedKmh' },
  { name: 'incline', setting: 'inclinePct' },
  { name: 'stop', setting: undefined },
] as const;

interface CalibrationStepsProps {
  machine: ConnectedMachine;
  currentName: CalibrationStep['name'];
}

export function CalibrationSteps({ machine, currentName }: CalibrationStepsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const steps = STEPS.filter(({ setting }) => !setting || acceptsTarget(machine, setting));
  const currentIndex = steps.findIndex(({ name }) => name === currentName);
  return (
    <Card role="list">
      {steps.map(({ name }, index) => (
        <View
          key={name}
          accessible
          role="listitem"
          aria-busy={index === currentIndex}
          style={styles.row}
        >
          {index === currentIndex ? (
            <ActivityIndicator aria-hidden color={colors.text} style={styles.indicator} />
          ) : (
            <Icon
              name={index < currentIndex ? 'checkmark-circle' : 'ellipse-outline'}
              color={index < currentIndex ? colors.text : colors.outline}
            />
          )}
          <AppText variant={index === currentIndex ? 'strong' : 'body'} style={styles.text}>
            {t(`calibration.steps.${name}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.icon + SPACING.xs,
  },
  indicator: { width: SIZE.icon },
  text: { flex: 1 },
});
