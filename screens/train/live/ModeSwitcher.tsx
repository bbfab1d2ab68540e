import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceButton } from '../../../components/ChoiceButton';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { useServices } from '../../../context/ServicesContext';
import { SIZE, SPACING } from '../../../context/theme';
import { TRACKING_MODES, type TrackingMode } from '../../../domain/session/types';

export function ModeSwitcher({ selectedMode }: { selectedMode: TrackingMode }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { recorder } = useAccountServices();

  function selectMode(mode: TrackingMode): void {
    haptics.playHaptic('selection');
    recorder.setMode(mode);
  }

  return (
    <View role="radiogroup" aria-label={t('modes.label')} style={styles.row}>
      {TRACKING_MODES.map((mode) => (
        <ChoiceButton
          key={mode}
          label={t(`modes.${mode}.shortName`)}
          accessibilityLabel={t(`modes.${mode}.name`)}
          isSelected={mode === selectedMode}
          onPress={() => selectMode(mode)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // With a large font, the buttons wrap instead of leaving the screen.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACING.sm,
    minHeight: SIZE.liveControl,
  },
});
