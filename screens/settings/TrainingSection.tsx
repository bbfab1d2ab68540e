import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Stepper, type StepDirection } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { SPEED_LIMIT_RANGE_KMH } from '../../domain/preferences';
import { useFormatter } from '../../hooks/useFormatter';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { useProfile } from '../../hooks/useProfile';
import { clampNumber } from '../../utils/numbers';
import { KM_PER_MILE } from '../../utils/units';

const SPEED_LIMIT_STEP_KMH = { metric: 0.5, imperial: 0.5 * KM_PER_MILE };

export function TrainingSection(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const stepKmh = SPEED_LIMIT_STEP_KMH[useProfile().units];
  const { speedLimitKmh, areVoiceCuesEnabled } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { min, max } = SPEED_LIMIT_RANGE_KMH;

  function stepSpeedLimit(direction: StepDirection): void {
    const steppedKmh = (Math.round(speedLimitKmh / stepKmh) + direction) * stepKmh;
    updatePreferences({ speedLimitKmh: clampNumber(steppedKmh, min, max) });
  }

  return (
    <Section title={t('settings.training')}>
      <Card>
        <Stepper
          label={t('settings.speedLimit')}
          valueText={formatter.formatSpeed(speedLimitKmh).text}
          canDecrease={speedLimitKmh > min}
          canIncrease={speedLimitKmh < max}
          onStep={stepSpeedLimit}
        />
        <AppText variant="label" tone="secondaryText" isCentered>
          {t('settings.speedLimitHint')}
        </AppText>
      </Card>
      <Card>
        <SwitchRow
          label={t('settings.voiceCues')}
          description={t('settings.voiceCuesHint')}
          value={areVoiceCuesEnabled}
          onChange={(value) => updatePreferences({ areVoiceCuesEnabled: value })}
        />
      </Card>
    </Section>
  );
}
