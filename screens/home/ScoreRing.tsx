import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { MAX_SCORE } from '../../domain/recovery/recoveryScore';

interface ScoreRingProps {
  /** Without it, the ring is empty. */
  score?: number;
  size: number;
  color?: string;
}

const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 9, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const CONTENT_SIZE_FRACTION = 0.34;

export function ScoreRing({ score, size, color }: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const contentSize = size * CONTENT_SIZE_FRACTION;
  const label =
    score === undefined ? t('recovery.notEnoughData') : t('recovery.scoreLabel', { score });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.track} />
        {score !== undefined && (
          <Circle
            {...RING}
            stroke={color ?? colors.text}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / MAX_SCORE, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      {score === undefined ? (
        <Icon name="moon" size={contentSize} />
      ) : (
        <AppText variant="liveMainValue" allowFontScaling={false} style={{ fontSize: contentSize }}>
          {score}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
