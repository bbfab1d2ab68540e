import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '../../api/errors';
import { MAX_MESSAGE_LENGTH, type MessageKind } from '../../api/schemas/coach';
import { useAccountServices } from '../../context/AccountServicesContext';
import type { Session } from '../../domain/session/types';
import type { OutgoingMessage } from '../../services/coach/CoachClient';
import { addExchange, reloadThread } from './useCoachThread';
import { useDietaryProfile } from './useDietaryProfile';

export interface MessageSender {
  draft: string;
  /** In code points, as the server counts. */
  draftLength: number;
  setDraft: (draft: string) => void;
  pendingMessage?: OutgoingMessage;
  /** The id of the reply to the last message sent from this screen. */
  latestReplyId?: string;
  error: Error | null;
  canSend: (kind: MessageKind) => boolean;
  /** A chat message and a meal-plan request carry the draft. A feedback request leaves it. */
  sendMessage: (kind: MessageKind, session?: Session) => void;
  /** Repeats the failed request with the draft as it is now. */
  retryMessage: () => void;
}

export function useMessageSender(): MessageSender {
  const { coachClient } = useAccountServices();
  const queryClient = useQueryClient();
  const { refetch: refetchDietaryProfile } = useDietaryProfile();
  const [draft, setDraft] = useState('');
  const draftLength = Array.from(draft.trim()).length;

  const mutation = useMutation({
    async mutationFn(message: OutgoingMessage) {
      // An allergy may have been added on another phone since the profile was loaded.
      const dietaryProfile =
        message.kind === 'mealPlan' ? (await refetchDietaryProfile()).data : null;
      return coachClient.sendMessage(message, dietaryProfile?.allergies ?? []);
    },
    onSuccess: (exchange) => addExchange(queryClient, exchange),
    onError(error, { text }) {
      // The text returns to the input, ahead of anything typed during the request.
      setDraft((laterText) => [text, laterText].filter((part) => part !== '').join('\n'));
      // Messages from another phone have made the displayed quota stale.
      if (hasErrorCode(error, 'rateLimited')) void reloadThread(queryClient);
    },
  });

  function canSend(kind: MessageKind): boolean {
    if (mutation.isPending) return false;
    if (kind === 'feedback') return true;
    return draftLength <= MAX_MESSAGE_LENGTH && (kind === 'mealPlan' || draftLength > 0);
  }

  function sendMessage(kind: MessageKind, session?: Session): void {
    if (!canSend(kind)) return;
    const usesDraft = kind !== 'feedback';
    if (usesDraft) setDraft('');
    mutation.mutate({ kind, session, text: usesDraft ? draft.trim() : '' });
  }

  function retryMessage(): void {
    if (!mutation.isError) return;
    mutation.reset();
    sendMessage(mutation.variables.kind, mutation.variables.session);
  }

  return {
    draft,
    draftLength,
    setDraft,
    pendingMessage: mutation.isPending ? mutation.variables : undefined,
    latestReplyId: mutation.data?.reply.id,
    error: mutation.error,
    canSend,
    sendMessage,
    retryMessage,
  };
}
