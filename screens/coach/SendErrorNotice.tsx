import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApiError, hasErrorCode, NetworkError } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { CONTENT_COLUMN, SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';

interface SendErrorNoticeProps {
  error: Error;
  onRetry: () => void;
}

/** One row, because a `Banner` leaves no room for the input above the keyboard of a small phone. */
export function SendErrorNotice({ error, onRetry }: SendErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const retryAt = error instanceof ApiError ? error.reply?.retryAt : undefined;

  function describeError(): string {
    if (retryAt !== undefined)
      return t('coach.errors.rateLimited', { time: formatter.formatTime(Date.parse(retryAt)) });
    if (error instanceof NetworkError) return t('coach.errors.network');
    return t(
      hasErrorCode(error, 'coachUnavailable') ? 'coach.errors.unavailable' : 'coach.errors.failed',
    );
  }

  return (
    <Card style={[styles.notice, { borderColor: colors.danger }]}>
      <Icon name="alert-circle" color={colors.danger} />
      <AppText variant="label" role="alert" aria-live="polite" style={styles.text}>
        {describeError()}
      </AppText>
      {retryAt === undefined && <Button shape="pill" label={t('common.retry')} onPress={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    borderWidth: 1,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  text: { flexGrow: 1, flexBasis: 100, fontWeight: '700' },
});
