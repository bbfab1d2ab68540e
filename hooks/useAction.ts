import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

/** Runs an action that needs no network, tracks its state and shows a toast when it fails. */
export function useAction<Result, Input = void>(
  runAction: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (input) => runAction(input),
    onError: () => Toast.show({ type: 'error', text1: t('common.actionFailed') }),
  });
}
