import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { getStressLevel, MAX_STRESS, NEUTRAL_STRESS } from '../../../domain/recovery/recoveryScore';
import { GaugeCard } from './GaugeCard';

export function StressCard({ stress }: { stress: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const level = stress === undefined ? 'missing' : getStressLevel(stress);
  return (
    <GaugeCard
      title={t('recovery.stress.title')}
      value={stress}
      maxValue={MAX_STRESS}
      explanation={t('recovery.stress.explanation', { stress: NEUTRAL_STRESS })}
    >
      <AppText>{t(`recovery.stress.${level}`)}</AppText>
    </GaugeCard>
  );
}
