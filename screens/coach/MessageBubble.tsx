import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChatMessage } from '../../api/schemas/coach';
import { RADIUS, SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';

interface MessageBubbleProps {
  author: ChatMessage['role'];
  children: ReactNode;
}

export function MessageBubble({ author, children }: MessageBubbleProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = author === 'user' ? colors.primary : colors.card;
  return <View style={[styles.bubble, styles[author], { backgroundColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bubble: {
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  user: { alignSelf: 'flex-end', maxWidth: '85%', borderBottomRightRadius: RADIUS.bar },
  coach: { alignSelf: 'flex-start', maxWidth: '94%', borderBottomLeftRadius: RADIUS.bar },
});
