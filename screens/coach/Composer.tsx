import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_MESSAGE_LENGTH, type CoachQuota } from '../../api/schemas/coach';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { HorizontalList } from '../../components/HorizontalList';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { CONTENT_COLUMN, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import { SendErrorNotice } from './SendErrorNotice';
import type { MessageSender } from './useMessageSender';

interface ComposerProps {
  sender: MessageSender;
  quota: CoachQuota;
  quickActions: ButtonProps[];
}

export function Composer({ sender, quota, quickActions }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const formatter = useFormatter();
  const isTooLong = sender.draftLength > MAX_MESSAGE_LENGTH;

  function describeLimit(): string {
    if (isTooLong)
      return t('coach.tooLong', {
        length: formatter.formatNumber(sender.draftLength),
        limit: formatter.formatNumber(MAX_MESSAGE_LENGTH),
      });
    return quota.remainingMessageCount > 0
      ? t('coach.messagesLeft', { count: quota.remainingMessageCount })
      : t('coach.noMessagesLeft', { time: formatter.formatTime(Date.parse(quota.resetsAt)) });
  }

  return (
    <View style={styles.composer}>
      {sender.error && <SendErrorNotice error={sender.error} onRetry={sender.retryMessage} />}
      <HorizontalList
        gap={SPACING.sm}
        data={quickActions}
        keyExtractor={({ label }) => label}
        renderItem={({ item }) => (
          <Button
            variant="plain"
            shape="pill"
            style={[
              styles.quickAction,
              { backgroundColor: colors.card, borderColor: colors.border },
            ]}
            {...item}
          />
        )}
      />
      <View style={styles.inputRow}>
        <TextInput
          multiline
          // The placeholder stays on one line, and typed text grows the input up to its maxHeight.
          numberOfLines={sender.draft === '' ? 1 : undefined}
          aria-label={t('coach.message')}
          placeholder={t('coach.placeholder')}
          value={sender.draft}
          onChangeText={sender.setDraft}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.text}
          style={[
            styles.input,
            {
              color: colors.text,
              backgroundColor: colors.card,
              borderColor: isTooLong ? colors.danger : colors.outline,
            },
          ]}
        />
        <Touchable
          aria-label={t('coach.send')}
          disabled={!sender.canSend('chat')}
          onPress={() => sender.sendMessage('chat')}
          style={[styles.sendButton, { backgroundColor: colors.primary }]}
        >
          <Icon name="arrow-up" color={colors.onPrimary} />
        </Touchable>
      </View>
      <AppText
        variant="caption"
        tone={isTooLong ? 'danger' : 'secondaryText'}
        isCentered
        aria-live="polite"
        style={CONTENT_COLUMN}
      >
        {describeLimit()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  quickAction: { borderRadius: SIZE.touchTarget / 2, paddingHorizontal: SPACING.md },
  inputRow: { ...CONTENT_COLUMN, flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    minHeight: SIZE.input,
    maxHeight: 2 * SIZE.input,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: 14,
    paddingBottom: 14,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  sendButton: {
    width: SIZE.input,
    height: SIZE.input,
    borderRadius: SIZE.input / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
