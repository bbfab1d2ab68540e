import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import type { HeartRateZone } from '../domain/heartRateZones';
import { AppText } from './AppText';

export function ZoneBadge({ zone }: { zone: HeartRateZone }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.zones[zone - 1] }]}>
      <AppText variant="strong" isCentered style={{ color: colors.background }}>
        {t('zones.shortName', { zone })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 40, padding: SPACING.xs, borderRadius: RADIUS.choice },
});
