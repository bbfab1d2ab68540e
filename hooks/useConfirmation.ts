import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import type { Confirmation } from '../services/feedback';

type ConfirmationOptions = Omit<Confirmation, 'cancelLabel'> & { cancelLabel?: string };

/** Returns `showConfirmation`, with the translated "Cancel" as the default `cancelLabel`. */
export function useConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { showConfirmation } = useServices();
  return ({ cancelLabel = t('common.cancel'), ...options }) =>
    showConfirmation({ ...options, cancelLabel });
}
