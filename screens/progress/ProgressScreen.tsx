import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ActivitySection } from './ActivitySection';
import { RecordsSection } from './RecordsSection';
import { WeightSection } from './weight/WeightSection';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('progress.title')}>
      <ActivitySection />
      <WeightSection />
      <RecordsSection />
    </Screen>
  );
}
