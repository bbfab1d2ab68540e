import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RADIUS, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { formatDuration } from '../../../utils/Formatter';
import { getLiveStatus } from './getLiveStatus';

/** A stopped timer is grey under an inverted status, which shows from a distance. */
export function SessionTimer(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const duration = formatDuration(useLiveSession((live) => live.session.durationS) ?? 0);
  const status = useLiveSession(getLiveStatus) ?? 'ended';
  const isRunning = status === 'active';

  return (
    <View style={styles.timer}>
      <View style={[styles.status, !isRunning && { backgroundColor: colors.primary }]}>
        <AppText
          aria-live="polite"
          variant="label"
          tone={isRunning ? 'secondaryText' : 'onPrimary'}
        >
          {t(`live.status.${status}`)}
        </AppText>
      </View>
      <AppText
        role="timer"
        aria-label={`${t('metrics.time')}: ${duration}`}
        variant="timer"
        tone={isRunning ? 'text' : 'secondaryText'}
      >
        {duration}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flex: 1, alignItems: 'center' },
  status: { paddingHorizontal: SPACING.md, paddingVertical: 2, borderRadius: RADIUS.pill },
});
