import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { Session } from '../../../domain/session/types';

export function CoachFeedbackButton({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // Without `pop`, each stack would push a second copy of the screen.
  function openCoach(): void {
    const params = { feedbackSessionId: session.id };
    navigation.navigate(
      'Tabs',
      { screen: 'CoachTab', params: { screen: 'Coach', params, pop: true } },
      { pop: true },
    );
  }

  return (
    <Button
      icon="chatbubble-ellipses-outline"
      label={t('coach.askForFeedback')}
      onPress={openCoach}
    />
  );
}
