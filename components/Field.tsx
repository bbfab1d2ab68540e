import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above an input, and its hint or error below. */
export function Field({ label, hint, error, style, children }: FieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {label !== undefined && (
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined && (
        <AppText variant="label" tone="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="label" tone="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { fontWeight: '700' },
});
