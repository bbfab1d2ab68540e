import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }, style]} {...viewProps}>
      {title !== undefined && (
        <AppText variant="cardTitle" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
});
