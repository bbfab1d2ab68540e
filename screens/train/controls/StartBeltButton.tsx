import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { useServices } from '../../../context/ServicesContext';
import { RADIUS, SIZE, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useConnection } from '../../../hooks/useConnection';
import { useControlState } from '../../../hooks/useControlState';

/** Becomes the countdown after a tap. A second tap, or leaving the screen, cancels it. */
export function StartBeltButton({ onStart }: { onStart: () => void }): ReactElement {
  const { t } = useTranslation();
  const { machineController } = useAccountServices();
  const isConnected = useConnection((state) => state.machine?.status === 'connected');
  const countdownS = useControlState((state) => state.countdownS);
  useFocusEffect(useCallback(() => () => machineController.cancelCountdown(), [machineController]));

  if (countdownS !== undefined) {
    return (
      <Countdown countdownS={countdownS} onCancel={() => machineController.cancelCountdown()} />
    );
  }
  return (
    <Button
      icon="walk"
      label={t('controls.startBelt')}
      isDisabled={!isConnected}
      onPress={onStart}
    />
  );
}

interface CountdownProps {
  countdownS: number;
  onCancel: () => void;
}

function Countdown({ countdownS, onCancel }: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const announcement = t('controls.countdown.announcement', { seconds: countdownS });

  useEffect(() => {
    haptics.playHaptic('change');
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, haptics]);

  return (
    <Touchable
      aria-label={t('controls.countdown.cancelLabel', { seconds: countdownS })}
      onPress={onCancel}
      style={[styles.countdown, { borderColor: colors.text }]}
    >
      <AppText variant="liveValue">{countdownS}</AppText>
      <AppText variant="strong" style={styles.message}>
        {t('controls.countdown.message')}
      </AppText>
      <Icon name="close" size={20} />
      <AppText variant="strong">{t('common.cancel')}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.liveControl,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  message: { flex: 1, marginLeft: SPACING.sm },
});
