import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/AppText';
import { useControlState } from '../../../hooks/useControlState';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePreferences } from '../../../hooks/usePreferences';

/** It has no link to Settings, because that screen would cover "Stop belt". */
export function SpeedLimitNotice(): ReactElement | null {
  const { t } = useTranslation();
  const speed = useFormatter().formatSpeed(usePreferences().speedLimitKmh).text;
  const isSpeedLimited = useControlState((state) => state.speedLimitCause !== undefined);
  if (!isSpeedLimited) return null;
  return (
    <View accessible role="alert" aria-live="polite">
      <AppText variant="strong" isCentered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('controls.speedLimit.title', { speed })}
      </AppText>
      <AppText
        variant="caption"
        tone="secondaryText"
        isCentered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t('controls.speedLimit.message')}
      </AppText>
    </View>
  );
}
