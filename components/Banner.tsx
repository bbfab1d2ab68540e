import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';

interface BannerProps {
  title: string;
  message?: string;
  tone?: 'neutral' | 'danger';
  icon?: IconName;
  action?: ButtonProps;
}

/** An inline notice that screen readers announce when it appears. */
export function Banner({
  title,
  message,
  tone = 'neutral',
  icon,
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isDanger = tone === 'danger';
  return (
    <Card style={[styles.banner, { borderColor: isDanger ? colors.danger : colors.outline }]}>
      <View accessible role="alert" aria-live="polite" style={styles.row}>
        <Icon
          name={icon ?? (isDanger ? 'alert-circle' : 'information-circle-outline')}
          color={isDanger ? colors.danger : colors.text}
        />
        <RowText title={title} subtitle={message} />
      </View>
      {action && <Button shape="pill" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { borderWidth: 1, padding: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
});
