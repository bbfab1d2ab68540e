import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';

const SIGNAL_LEVELS = [1, 2, 3, 4] as const;
type SignalLevel = (typeof SIGNAL_LEVELS)[number];

export function getSignalLevel(rssiDbm: number): SignalLevel {
  if (rssiDbm >= -60) return 4;
  if (rssiDbm >= -70) return 3;
  return rssiDbm >= -80 ? 2 : 1;
}

export function SignalBars({ level }: { level: SignalLevel }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.bars}>
      {SIGNAL_LEVELS.map((barLevel) => (
        <View
          key={barLevel}
          style={[
            styles.bar,
            {
              height: 2 + 4 * barLevel,
              backgroundColor: barLevel <= level ? colors.text : colors.track,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 1 },
});
