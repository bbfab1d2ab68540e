import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../../components/AppText';
import { DeviceIcon } from '../../components/DeviceIcon';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { CONTENT_COLUMN, RADIUS, SIZE, SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { useLiveSession } from '../../hooks/useLiveSession';
import { formatDuration } from '../../utils/Formatter';
import { joinDetails } from './joinDetails';
import { getLiveStatus } from './live/getLiveStatus';

/** Shown above the tab bar while a session is open. */
export function RunningSessionBar(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const live = useLiveSession((liveSession) => liveSession);
  if (!live) return null;

  const status = live.isStorageFailing
    ? t('live.banners.storageFull.title')
    : t(`live.status.${getLiveStatus(live)}`);
  const duration = formatDuration(live.session.durationS);
  return (
    <Touchable
      aria-label={joinDetails([t('live.return'), status, duration], ', ')}
      onPress={() => navigation.navigate('LiveSession')}
      style={[styles.bar, { backgroundColor: colors.primary }]}
    >
      <DeviceIcon kind={live.session.machineKind} size={28} color={colors.onPrimary} />
      <View style={styles.text}>
        <AppText variant="strong" tone="onPrimary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {status}
        </AppText>
        <AppText variant="caption" tone="onPrimary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('live.return')}
        </AppText>
      </View>
      <AppText variant="statistic" tone="onPrimary">
        {duration}
      </AppText>
      <Icon name="chevron-up" size={20} color={colors.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.liveControl,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
});
