import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Button, type ButtonProps } from '../../../components/Button';
import { Touchable } from '../../../components/Touchable';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { useServices } from '../../../context/ServicesContext';
import { RADIUS, SIZE, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useConnection } from '../../../hooks/useConnection';
import { useControlState } from '../../../hooks/useControlState';

interface StartBeltButtonProps extends Pick<ButtonProps, 'shape'> {
  onStart: () => void;
}

/** Becomes the countdown after a tap. A second tap, or leaving the screen, cancels it. */
export function StartBeltButton({ shape, onStart }: StartBeltButtonProps): ReactElement {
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
      shape={shape}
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
      <View>
        <AppText
          variant="caption"
          tone="secondaryText"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t('controls.countdown.message')}
        </AppText>
        <AppText
          variant="label"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.cancelLabel}
        >
          {t('common.cancel')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.liveControl,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  cancelLabel: { fontWeight: '700' },
});
