import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { NEUTRAL_SCORE } from '../../domain/recovery/recoveryScore';
import { useRecoveryToday, useRecoveryTrend, useStrainToday } from '../../hooks/useProgressReports';
import type { HomeStackParamList, TabScreenProps } from '../../navigation/types';
import { DriverRow } from './recovery/DriverRow';
import { RecoveryTrend } from './recovery/RecoveryTrend';
import { ScoreOverview } from './recovery/ScoreOverview';
import { StrainCard } from './recovery/StrainCard';
import { StressCard } from './recovery/StressCard';

export function RecoveryScreen({
  navigation,
}: TabScreenProps<HomeStackParamList, 'Recovery'>): ReactElement {
  const { t } = useTranslation();
  const recoveryQuery = useRecoveryToday();
  const strainQuery = useStrainToday();
  const trendQuery = useRecoveryTrend();

  return (
    <Screen title={t('recovery.title')} hasBackButton>
      <QueryView query={recoveryQuery}>
        {({ score, drivers, stress }) => (
          <>
            <ScoreOverview score={score} />
            <Card title={t('recovery.drivers')}>
              {drivers.map((driver) => (
                <DriverRow key={driver.input} driver={driver} />
              ))}
              <AppText variant="label" tone="secondaryText">
                {t('recovery.driversExplanation', { score: NEUTRAL_SCORE })}
              </AppText>
            </Card>
            <QueryView query={strainQuery}>{(strain) => <StrainCard {...strain} />}</QueryView>
            <StressCard stress={stress} />
            <Card title={t('recovery.trend.title')}>
              <QueryView query={trendQuery}>{(days) => <RecoveryTrend days={days} />}</QueryView>
            </Card>
            <ListRow
              title={t('recovery.dataSource')}
              subtitle={t('health.title')}
              leading={<Icon name="heart-outline" />}
              onPress={() => navigation.navigate('HealthConnect')}
            />
            <AppText variant="label" tone="secondaryText" isCentered>
              {t('recovery.disclaimer')}
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
