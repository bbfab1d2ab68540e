import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { useAccountServices } from '../../../context/AccountServicesContext';
import { useAction } from '../../../hooks/useAction';
import { useConfirmation } from '../../../hooks/useConfirmation';

/** Returns a function that asks for confirmation and then deletes the session. */
export function useDeleteSession(sessionId: string, onDeleted?: () => void): () => void {
  const { t } = useTranslation();
  const showConfirmation = useConfirmation();
  const { sessionLibrary } = useAccountServices();

  return useAction(async () => {
    const isConfirmed = await showConfirmation({
      title: t('history.delete.title'),
      message: t('history.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sessionLibrary.deleteSession(sessionId);
    Toast.show({ type: 'success', text1: t('history.delete.done') });
    onDeleted?.();
  }).mutate;
}
