import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type StepDirection = 1 | -1;

interface StepperProps {
  label: string;
  valueText: string;
  onStep: (direction: StepDirection) => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
}

export function Stepper({
  label,
  valueText,
  onStep,
  canDecrease = true,
  canIncrease = true,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const buttonStyle = [styles.button, { borderColor: useTheme().colors.outline }];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('common.decrease', { label })}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
        style={buttonStyle}
      >
        <Icon name="remove" size={28} />
      </Touchable>
      <View accessible style={styles.value}>
        <AppText variant="label" tone="secondaryText" isCentered>
          {label}
        </AppText>
        <AppText variant="statistic" isCentered>
          {valueText}
        </AppText>
      </View>
      <Touchable
        aria-label={t('common.increase', { label })}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
        style={buttonStyle}
      >
        <Icon name="add" size={28} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
  button: {
    width: SIZE.liveControl,
    height: SIZE.liveControl,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
