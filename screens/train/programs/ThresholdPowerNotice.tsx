import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { hasTarget } from '../../../domain/programs/programTotals';
import type { Program } from '../../../domain/programs/types';
import { useProfile } from '../../../hooks/useProfile';

/** Shown when `program` needs a threshold power and the profile has none. */
export function ThresholdPowerNotice({ program }: { program: Program }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { thresholdPowerW } = useProfile();
  if (thresholdPowerW !== undefined || !hasTarget(program, 'thresholdPowerPct')) return null;
  return (
    <Banner
      icon="flash-outline"
      title={t('programs.threshold.title')}
      message={t('programs.threshold.message')}
      action={{
        label: t('programs.threshold.action'),
        variant: 'outline',
        onPress: () => navigation.navigate('Profile'),
      }}
    />
  );
}
