import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ChatMessage } from '../../api/schemas/coach';
import { Button } from '../../components/Button';
import { CONTENT_COLUMN, SPACING } from '../../context/theme';
import { MealPlanReply } from './MealPlanReply';
import { PendingExchange } from './PendingExchange';
import { TextReply } from './TextReply';
import { useCoachThread } from './useCoachThread';
import type { MessageSender } from './useMessageSender';
import { UserMessage } from './UserMessage';

interface MessageProps {
  message: ChatMessage;
  /** Undefined without a dietary profile. */
  allergies: readonly string[] | undefined;
}

type MessageListProps = Pick<MessageProps, 'allergies'> &
  Pick<MessageSender, 'pendingMessage' | 'latestReplyId'>;

/** The list is inverted: offset 0, its header and the newest message are at the bottom. */
export const MessageList = memo(function MessageList({
  allergies,
  pendingMessage,
  latestReplyId,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const thread = useCoachThread();
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const listHeightRef = useRef(0);
  const scrolledReplyIdRef = useRef<string>(undefined);
  const messages = useMemo(
    () => thread.data?.pages.flatMap((page) => page.messages),
    [thread.data],
  );

  useEffect(() => {
    if (pendingMessage) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pendingMessage]);

  function scrollToNewReply(messageId: string, replyHeight: number): void {
    if (messageId !== latestReplyId || messageId === scrolledReplyIdRef.current) return;
    scrolledReplyIdRef.current = messageId;
    // A reply that is taller than the list opens at its first line.
    const offset = replyHeight - listHeightRef.current;
    if (offset > 0) listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function loadEarlierMessages(): void {
    if (thread.hasNextPage && !thread.isFetching) void thread.fetchNextPage();
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={messages}
      renderItem={({ item }) => (
        <View
          style={styles.message}
          onLayout={({ nativeEvent }) => scrollToNewReply(item.id, nativeEvent.layout.height)}
        >
          <Message message={item} allergies={allergies} />
        </View>
      )}
      ListHeaderComponent={pendingMessage && <PendingExchange message={pendingMessage} />}
      ListFooterComponent={
        thread.hasNextPage ? (
          <Button
            variant="plain"
            label={t('coach.loadEarlier')}
            isLoading={thread.isFetchingNextPage}
            onPress={loadEarlierMessages}
          />
        ) : null
      }
      onEndReached={thread.isFetchNextPageError ? undefined : loadEarlierMessages}
      onLayout={({ nativeEvent }) => {
        listHeightRef.current = nativeEvent.layout.height;
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_COLUMN}
    />
  );
});

// Memoized, so that a new message does not repeat the allergen check of the others.
const Message = memo(function Message({ message, allergies }: MessageProps): ReactElement {
  if (message.role === 'user') return <UserMessage kind={message.kind} text={message.text} />;
  if (message.mealPlan) return <MealPlanReply mealPlan={message.mealPlan} allergies={allergies} />;
  return <TextReply markdown={message.text} allergies={allergies ?? []} />;
});

const styles = StyleSheet.create({
  message: { paddingBottom: SPACING.md },
});
