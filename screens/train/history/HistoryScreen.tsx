import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { ChoiceGroup, type Choice } from '../../../components/ChoiceGroup';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { CONTENT_COLUMN, SPACING } from '../../../context/theme';
import { MACHINE_KINDS, type MachineKind } from '../../../domain/machine';
import type { Session } from '../../../domain/session/types';
import { useFormatter } from '../../../hooks/useFormatter';
import type { TabScreenProps, TrainStackParamList } from '../../../navigation/types';
import { DeletableSessionRow } from './DeletableSessionRow';
import { useSessionPages } from './useSessionPages';

export function HistoryScreen({
  navigation,
}: TabScreenProps<TrainStackParamList, 'History'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [machineKind, setMachineKind] = useState<MachineKind>();
  const query = useSessionPages(machineKind);
  const filters: Choice<MachineKind | undefined>[] = [
    { value: undefined, label: t('history.all') },
    ...MACHINE_KINDS.map((kind) => ({ value: kind, label: t(`deviceKinds.${kind}`) })),
  ];

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderSession({ item: session, index }: ListRenderItemInfo<Session>): ReactElement {
    const isFirstOfMonth = getMonth(session) !== getMonth(query.data?.[index - 1]);
    return (
      <View style={styles.item}>
        {isFirstOfMonth && (
          <AppText variant="sectionTitle" role="heading" style={styles.month}>
            {formatter.formatDateParts(session.localDate, { month: 'long', year: 'numeric' })}
          </AppText>
        )}
        <DeletableSessionRow session={session} />
      </View>
    );
  }

  const emptyState = machineKind ? (
    <EmptyState
      icon="funnel-outline"
      title={t('history.emptyFilter')}
      action={{ label: t('history.showAll'), onPress: () => setMachineKind(undefined) }}
    />
  ) : (
    <EmptyState
      icon="time-outline"
      title={t('history.empty')}
      action={{ label: t('train.connect'), onPress: () => navigation.navigate('ConnectMachine') }}
    />
  );
  const hasNoSessions = machineKind === undefined && query.data?.length === 0;

  return (
    <Screen title={t('history.title')} hasBackButton isScrollable={false}>
      {!hasNoSessions && (
        <View style={styles.filters}>
          <ChoiceGroup
            label={t('history.filter')}
            layout="chips"
            choices={filters}
            value={machineKind}
            onChange={setMachineKind}
          />
        </View>
      )}
      <QueryView query={query}>
        {(sessions) => (
          <FlatList
            testID="history-list"
            data={sessions}
            keyExtractor={(session) => session.id}
            renderItem={renderSession}
            onEndReached={fetchNextPage}
            ListEmptyComponent={emptyState}
            ListFooterComponent={
              query.isFetchNextPageError ? (
                <Banner
                  title={t('common.loadFailed')}
                  action={{ label: t('common.retry'), onPress: fetchNextPage }}
                />
              ) : null
            }
            contentContainerStyle={styles.list}
          />
        )}
      </QueryView>
    </Screen>
  );
}

/** Returns YYYY-MM. */
function getMonth(session: Session | undefined): string | undefined {
  return session?.localDate.slice(0, 7);
}

const styles = StyleSheet.create({
  filters: { ...CONTENT_COLUMN, paddingVertical: SPACING.sm },
  list: { ...CONTENT_COLUMN, paddingBottom: SPACING.xl },
  item: { paddingBottom: SPACING.sm },
  month: { paddingVertical: SPACING.md },
});
