import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChatMessage } from '../../api/schemas/coach';
import { AppText } from '../../components/AppText';
import { MessageBubble } from './MessageBubble';

export function UserMessage({ kind, text }: Pick<ChatMessage, 'kind' | 'text'>): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageBubble author="user">
      {kind !== 'chat' && (
        <AppText variant="strong" tone="onPrimary">
          {t(`coach.requests.${kind}`)}
        </AppText>
      )}
      {text !== '' && (
        <AppText tone="onPrimary" selectable>
          {text}
        </AppText>
      )}
    </MessageBubble>
  );
}
