import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import type { OutgoingMessage } from '../../services/coach/CoachClient';
import { MessageBubble } from './MessageBubble';
import { UserMessage } from './UserMessage';

export function PendingExchange({ message }: { message: OutgoingMessage }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.exchange}>
      <UserMessage kind={message.kind} text={message.text} />
      <MessageBubble author="coach">
        <View accessible role="status" aria-live="polite" style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.secondaryText} />
          <AppText tone="secondaryText" style={styles.statusText}>
            {t(`coach.pending.${message.kind}`)}
          </AppText>
        </View>
      </MessageBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: SPACING.md, paddingBottom: SPACING.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  statusText: { flexShrink: 1 },
});
