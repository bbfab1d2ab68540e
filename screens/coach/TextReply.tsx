import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { findReplyAllergens } from '../../domain/coach/replyAllergens';
import { parseReplyText } from '../../domain/coach/replyText';
import { formatAllergens } from './formatAllergens';
import { MessageBubble } from './MessageBubble';

interface TextReplyProps {
  markdown: string;
  allergies: readonly string[];
}

export function TextReply({ markdown, allergies }: TextReplyProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const matches = findReplyAllergens(markdown, allergies);
  return (
    <MessageBubble author="coach">
      {matches.length > 0 && (
        <View style={[styles.row, styles.warning, { borderColor: colors.track }]}>
          <Icon name="warning" size={18} color={colors.danger} />
          <AppText variant="label" tone="danger" style={[styles.text, styles.bold]}>
            {t('coach.allergenWarning', { allergens: formatAllergens(t, matches) })}
          </AppText>
        </View>
      )}
      {parseReplyText(markdown).map(({ marker, spans }, blockIndex) => (
        <View key={blockIndex} style={styles.row}>
          {marker !== undefined && <AppText style={styles.bold}>{marker}</AppText>}
          <AppText selectable style={styles.text}>
            {spans.map(({ text, isBold }, spanIndex) => (
              <Text key={spanIndex} style={isBold && styles.bold}>
                {text}
              </Text>
            ))}
          </AppText>
        </View>
      ))}
    </MessageBubble>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  warning: { paddingBottom: SPACING.md, borderBottomWidth: 1 },
  text: { flexShrink: 1 },
  bold: { fontWeight: '700' },
});
