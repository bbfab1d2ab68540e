import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import type { HomeStackParamList, TabScreenProps } from '../../navigation/types';
import { RecoveryCard } from './RecoveryCard';
import { TrainingCard } from './TrainingCard';
import { WeekCard } from './WeekCard';

export function HomeScreen({
  navigation,
}: TabScreenProps<HomeStackParamList, 'Home'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common.appName')}
      titleVariant="wordmark"
      headerAction={{
        icon: 'settings-outline',
        label: t('home.settings'),
        onPress: () => navigation.navigate('Settings'),
      }}
    >
      <TrainingCard
        onConnect={() =>
          navigation.navigate('TrainTab', { screen: 'ConnectMachine', initial: false, pop: true })
        }
      />
      <RecoveryCard onOpen={() => navigation.navigate('Recovery')} />
      <WeekCard onOpen={() => navigation.navigate('ProgressTab')} />
    </Screen>
  );
}
