import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import type { RecoveryBand } from '../../domain/recovery/recoveryScore';
import { useBandColor } from './useBandColor';

const BAND_ICONS = { low: 'arrow-down', moderate: 'remove', high: 'arrow-up' } as const;

export function BandBadge({ band }: { band: RecoveryBand }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = useBandColor(band);
  return (
    <View style={styles.row}>
      <View style={[styles.circle, { backgroundColor, borderColor: colors.background }]}>
        <Icon name={BAND_ICONS[band]} size={16} color={colors.background} />
      </View>
      <AppText variant="strong">{t(`recovery.bands.${band}`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  circle: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
