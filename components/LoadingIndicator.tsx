import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

export function LoadingIndicator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.text}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { padding: SPACING.xxl },
});
