import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useAccountServices } from '../../../context/AccountServicesContext';
import type { Session } from '../../../domain/session/types';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { RootScreenProps } from '../../../navigation/types';
import { useDeleteSession } from '../history/useDeleteSession';
import { CoachFeedbackButton } from './CoachFeedbackButton';
import { EndReasonBanner } from './EndReasonBanner';
import { ExportButtons } from './ExportButtons';
import { HealthSyncStatus } from './HealthSyncStatus';
import { QuestResults } from './QuestResults';
import { SessionAverages } from './SessionAverages';
import { SessionCharts } from './SessionCharts';
import { SessionOverview } from './SessionOverview';
import { SessionRecords } from './SessionRecords';
import { ZoneDurations } from './ZoneDurations';

export function SessionSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'SessionSummary'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const { sessionLibrary } = useAccountServices();
  // A query cannot resolve to `undefined`.
  const query = useLocalQuery(
    ['session', sessionId],
    async () => (await sessionLibrary.getSession(sessionId)) ?? null,
  );
  const deleteSession = useDeleteSession(sessionId, () => navigation.goBack());

  function renderSession(session: Session | null): ReactElement {
    if (!session)
      return (
        <EmptyState
          icon="trash-outline"
          title={t('summary.notFound')}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      );
    return (
      <>
        <EndReasonBanner sessionId={sessionId} />
        <SessionOverview session={session} />
        <SessionAverages session={session} />
        <QuestResults session={session} />
        <SessionRecords session={session} />
        <ZoneDurations session={session} />
        <SessionCharts session={session} />
        <HealthSyncStatus session={session} />
        <CoachFeedbackButton session={session} />
        <ExportButtons session={session} />
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={deleteSession}
        />
      </>
    );
  }

  return (
    <Screen title={t('summary.title')} hasBackButton>
      <QueryView query={query}>{renderSession}</QueryView>
    </Screen>
  );
}
