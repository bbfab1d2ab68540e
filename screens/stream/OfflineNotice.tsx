import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';

interface OfflineNoticeProps {
  isRetrying: boolean;
  onRetry: () => void;
}

export function OfflineNotice({ isRetrying, onRetry }: OfflineNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.notice}>
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <View style={[styles.tag, { backgroundColor: colors.track }]}>
          <Icon name="cloud-offline-outline" size={16} />
          <AppText variant="label" style={styles.tagText}>
            {t('stream.offline')}
          </AppText>
        </View>
        <AppText variant="caption" tone="secondaryText" style={styles.hint}>
          {t('stream.offlineHint')}
        </AppText>
      </View>
      <IconButton
        icon="refresh"
        label={t('common.retry')}
        isDisabled={isRetrying}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...CONTENT_COLUMN, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.choice,
  },
  tagText: { fontWeight: '700' },
  hint: { flexShrink: 1 },
});
