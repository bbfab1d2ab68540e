import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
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
    <Banner
      icon="speedometer-outline"
      title={t('controls.speedLimit.title', { speed })}
      message={t('controls.speedLimit.message')}
    />
  );
}
