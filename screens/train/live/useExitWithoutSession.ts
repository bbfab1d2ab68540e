import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useAccountServices } from '../../../context/AccountServicesContext';
import { useHasLiveSession } from '../../../hooks/useLiveSession';
import type { RootScreenProps } from '../../../navigation/types';

/**
 * Replaces Live Session with the summary when its session has been saved. After a discard, or when
 * a link opened the screen without a session, it returns to the tabs.
 */
export function useExitWithoutSession(): void {
  const navigation = useNavigation<RootScreenProps<'LiveSession'>['navigation']>();
  const { recorder } = useAccountServices();
  const hasSession = useHasLiveSession();
  const savedSessionIdRef = useRef<string>(undefined);

  useEffect(
    () =>
      recorder.events.subscribe((event) => {
        if (event.type === 'closed' && event.session.state === 'ended')
          savedSessionIdRef.current = event.session.id;
      }),
    [recorder],
  );

  useFocusEffect(
    useCallback(() => {
      if (hasSession) return;
      const sessionId = savedSessionIdRef.current;
      if (sessionId === undefined) navigation.popTo('Tabs');
      else navigation.replace('SessionSummary', { sessionId });
    }, [hasSession, navigation]),
  );
}
