import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import type { ButtonProps } from '../../components/Button';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import type { CoachStackParamList, TabScreenProps } from '../../navigation/types';
import type { MessageSender } from './useMessageSender';

export type CoachScreenProps = TabScreenProps<CoachStackParamList, 'Coach'>;

interface QuickActionOptions extends CoachScreenProps {
  sender: MessageSender;
  isCoachReady: boolean;
  hasMessages: boolean;
  hasDietaryProfile: boolean;
}

/** Returns the buttons above the input, and runs the action that another screen has requested. */
export function useQuickActions({
  navigation,
  route,
  sender,
  isCoachReady,
  hasMessages,
  hasDietaryProfile,
}: QuickActionOptions): ButtonProps[] {
  const { t } = useTranslation();
  const showConfirmation = useConfirmation();
  const { sessionLibrary } = useAccountServices();

  function requestMealPlan(): void {
    Keyboard.dismiss();
    if (hasDietaryProfile) sender.sendMessage('mealPlan');
    else navigation.navigate('DietaryProfile', { isForMealPlan: true });
  }

  const reviewLatestSession = useAction(async () => {
    Keyboard.dismiss();
    const session = await sessionLibrary.getLatestSession();
    if (session) sender.sendMessage('feedback', session);
    else Toast.show({ type: 'info', text1: t('coach.noSession') });
  });

  const reviewSession = useAction(async (sessionId: string) => {
    // A user who arrives from Session Summary with an empty thread has not read the data notice.
    const isConfirmed =
      hasMessages ||
      (await showConfirmation({
        title: t('coach.confirmFeedback'),
        message: t('coach.dataNotice'),
        confirmLabel: t('coach.send'),
      }));
    if (!isConfirmed) return;
    const session = await sessionLibrary.getSession(sessionId);
    if (session) sender.sendMessage('feedback', session);
  });

  const runRequestedAction = useEffectEvent(() => {
    const { feedbackSessionId, isMealPlanRequested } = route.params ?? {};
    if (feedbackSessionId === undefined && !isMealPlanRequested) return;
    navigation.setParams({ feedbackSessionId: undefined, isMealPlanRequested: undefined });
    if (feedbackSessionId === undefined) sender.sendMessage('mealPlan');
    else reviewSession.mutate(feedbackSessionId);
  });

  const isIdle = isCoachReady && !sender.pendingMessage;
  useEffect(() => {
    if (isIdle) runRequestedAction();
  }, [isIdle, route.params]);

  return [
    {
      label: t('coach.requests.mealPlan'),
      isDisabled: !sender.canSend('mealPlan'),
      onPress: requestMealPlan,
    },
    {
      label: t('coach.reviewLastSession'),
      isDisabled: !sender.canSend('feedback') || reviewLatestSession.isPending,
      onPress: reviewLatestSession.mutate,
    },
  ];
}
