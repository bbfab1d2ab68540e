import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeviceIcon } from '../../components/DeviceIcon';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../context/theme';
import { MACHINE_KINDS } from '../../domain/machine';
import type { TabScreenProps, TrainStackParamList } from '../../navigation/types';
import { RecentSessions } from './history/RecentSessions';

export function TrainScreen({
  navigation,
}: TabScreenProps<TrainStackParamList, 'Train'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('train.title')}>
      <Card style={styles.connectCard}>
        <View style={styles.machines}>
          {MACHINE_KINDS.map((kind) => (
            <DeviceIcon key={kind} kind={kind} size={36} />
          ))}
        </View>
        <View style={styles.introduction}>
          <AppText variant="cardTitle" role="heading" isCentered>
            {t('train.readyTitle')}
          </AppText>
          <AppText tone="secondaryText" isCentered>
            {t('train.readyMessage')}
          </AppText>
        </View>
        <Button
          icon="bluetooth"
          label={t('train.connect')}
          onPress={() => navigation.navigate('ConnectMachine')}
        />
      </Card>
      <View style={styles.links}>
        <ListRow
          aria-label={t('train.programs')}
          title={t('train.programs')}
          subtitle={t('train.programsHint')}
          leading={<Icon name="trending-up" />}
          onPress={() => navigation.navigate('Programs')}
        />
        <ListRow
          aria-label={t('history.title')}
          title={t('history.title')}
          subtitle={t('train.historyHint')}
          leading={<Icon name="time-outline" />}
          onPress={() => navigation.navigate('History')}
        />
      </View>
      <RecentSessions />
    </Screen>
  );
}

const styles = StyleSheet.create({
  connectCard: { padding: SPACING.xl, gap: SPACING.xl },
  machines: { flexDirection: 'row', justifyContent: 'space-around', paddingTop: SPACING.xs },
  introduction: { gap: SPACING.xs },
  links: { gap: SPACING.md },
});
