import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Banner } from '../../components/Banner';
import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconButtonProps } from '../../components/IconButton';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Screen } from '../../components/Screen';
import { CONTENT_COLUMN, SPACING } from '../../context/theme';
import { useConfirmation } from '../../hooks/useConfirmation';
import { CoachIntroduction } from './CoachIntroduction';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useClearThread, useCoachThread } from './useCoachThread';
import { useDietaryProfile } from './useDietaryProfile';
import { useMessageSender } from './useMessageSender';
import { useQuickActions, type CoachScreenProps } from './useQuickActions';

export function CoachScreen({ navigation, route }: CoachScreenProps): ReactElement {
  const { t } = useTranslation();
  const showConfirmation = useConfirmation();
  const thread = useCoachThread();
  const dietaryProfile = useDietaryProfile();
  const sender = useMessageSender();
  const clearThread = useClearThread();

  const newestPage = thread.data?.pages[0];
  // Every reply is checked for allergens, so the thread waits for the dietary profile.
  const isLoaded = newestPage !== undefined && dietaryProfile.data !== undefined;
  const hasMessages = isLoaded && newestPage.messages.length > 0;
  const quickActions = useQuickActions({
    navigation,
    route,
    sender,
    hasMessages,
    isCoachReady: isLoaded && newestPage.isAvailable,
    hasDietaryProfile: Boolean(dietaryProfile.data),
  });

  function openDietaryProfile(): void {
    navigation.navigate('DietaryProfile');
  }

  async function confirmClearThread(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('coach.clearTitle'),
      message: t('coach.clearMessage'),
      confirmLabel: t('coach.clearConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) clearThread.mutate();
  }

  const clearAction: IconButtonProps = {
    icon: 'trash-outline',
    label: t('coach.clear'),
    isDisabled: clearThread.isPending || sender.pendingMessage !== undefined,
    onPress: () => void confirmClearThread(),
  };
  const retryAction: ButtonProps = {
    label: t('common.retry'),
    isLoading: thread.isFetching,
    onPress: () => void Promise.all([thread.refetch(), dietaryProfile.refetch()]),
  };

  function renderContent(): ReactElement {
    if (!isLoaded) {
      if (!thread.isError && !dietaryProfile.isError) return <LoadingIndicator />;
      return (
        <ScrollView contentContainerStyle={CONTENT_COLUMN}>
          <EmptyState
            icon="cloud-offline-outline"
            title={t('coach.errors.network')}
            message={t('coach.checkConnection')}
            action={retryAction}
          />
        </ScrollView>
      );
    }
    return (
      <>
        {hasMessages || sender.pendingMessage ? (
          <MessageList
            allergies={dietaryProfile.data?.allergies}
            pendingMessage={sender.pendingMessage}
            latestReplyId={sender.latestReplyId}
          />
        ) : (
          <CoachIntroduction onEditDietaryProfile={openDietaryProfile} />
        )}
        {newestPage.isAvailable ? (
          <Composer sender={sender} quota={newestPage.quota} quickActions={quickActions} />
        ) : (
          <View style={styles.unavailableNotice}>
            <Banner
              title={t('coach.errors.unavailable')}
              message={t('coach.tryLater')}
              action={retryAction}
            />
          </View>
        )}
      </>
    );
  }

  // The avoiding view starts at the top of the window, so it needs no keyboardVerticalOffset.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        title={t('coach.title')}
        isScrollable={false}
        leadingAction={{
          icon: 'nutrition-outline',
          label: t('dietary.title'),
          onPress: openDietaryProfile,
        }}
        headerAction={hasMessages ? clearAction : undefined}
      >
        {renderContent()}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unavailableNotice: { ...CONTENT_COLUMN, paddingVertical: SPACING.sm },
});
