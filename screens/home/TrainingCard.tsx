import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeviceIcon } from '../../components/DeviceIcon';
import { QueryView } from '../../components/QueryView';
import { useAccountServices } from '../../context/AccountServicesContext';
import { SPACING } from '../../context/theme';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { HomeCard } from './HomeCard';
import { LastWorkout } from './LastWorkout';

const PICTURED_KINDS = ['treadmill', 'bike', 'rower', 'elliptical', 'stairClimber'] as const;

export function TrainingCard({ onConnect }: { onConnect: () => void }): ReactElement {
  const { t } = useTranslation();
  const { sessionLibrary } = useAccountServices();
  // A query cannot resolve to `undefined`.
  const query = useLocalQuery(
    ['lastWorkout'],
    async () => (await sessionLibrary.getLatestSession()) ?? null,
  );

  return (
    <HomeCard index={0}>
      <QueryView query={query}>
        {(session) => (session ? <LastWorkout session={session} /> : <FirstWorkoutPrompt />)}
      </QueryView>
      <Button shape="pill" icon="bluetooth" label={t('home.connect')} onPress={onConnect} />
    </HomeCard>
  );
}

function FirstWorkoutPrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.prompt}>
      <View style={styles.icons}>
        {PICTURED_KINDS.map((kind) => (
          <DeviceIcon key={kind} kind={kind} size={42} />
        ))}
      </View>
      <AppText variant="cardTitle" role="heading">
        {t('home.firstTitle')}
      </AppText>
      <AppText tone="secondaryText">{t('home.firstMessage')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.md },
});
