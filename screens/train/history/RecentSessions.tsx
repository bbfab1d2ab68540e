import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/Section';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { SessionRow } from './SessionRow';

const RECENT_SESSION_COUNT = 3;

export function RecentSessions(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessionLibrary } = useAccountServices();
  const { data: firstPage } = useLocalQuery(['recentSessions'], () =>
    sessionLibrary.listSessions(),
  );
  if (!firstPage || firstPage.sessions.length === 0) return null;

  return (
    <Section title={t('train.recent')}>
      {firstPage.sessions.slice(0, RECENT_SESSION_COUNT).map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          onPress={() => navigation.navigate('SessionSummary', { sessionId: session.id })}
        />
      ))}
    </Section>
  );
}
