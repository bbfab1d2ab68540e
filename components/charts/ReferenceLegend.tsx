import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';

/** Names the dashed reference line of a `LineChart`. */
export function ReferenceLegend({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Svg aria-hidden width={20} height={2}>
        <Path d="M0 1H20" stroke={colors.secondaryText} strokeWidth={1.5} strokeDasharray="4 4" />
      </Svg>
      <AppText variant="label" tone="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
