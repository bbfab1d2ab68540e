import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface RowTextProps {
  title: string;
  subtitle?: string;
}

/** A bold title over a secondary line. It fills the free width of a row. */
export function RowText({ title, subtitle }: RowTextProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="strong">{title}</AppText>
      {subtitle !== undefined && (
        <AppText variant="label" tone="secondaryText">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 2 },
});
