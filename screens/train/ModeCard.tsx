import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import type { TrackingMode } from '../../domain/session/types';

interface ModeCardProps {
  mode: TrackingMode;
  isSelected: boolean;
  onPress: () => void;
}

const MODE_ICONS: Record<TrackingMode, IconName> = {
  dashboard: 'grid',
  diagram: 'pulse',
  quest: 'flash',
};

export function ModeCard({ mode, isSelected, onPress }: ModeCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tone = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={t(`modes.${mode}.name`)}
      accessibilityHint={t(`modes.${mode}.description`)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { backgroundColor: isSelected ? colors.primary : colors.card }]}
    >
      <Icon name={MODE_ICONS[mode]} size={28} color={colors[tone]} />
      <View style={styles.text}>
        <AppText variant="cardTitle" tone={tone}>
          {t(`modes.${mode}.name`)}
        </AppText>
        <AppText variant="label" tone={isSelected ? 'onPrimary' : 'secondaryText'}>
          {t(`modes.${mode}.description`)}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? colors.onPrimary : colors.outline}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: 2 },
});
