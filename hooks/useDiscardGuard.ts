import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';

/** Asks before the user leaves a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showConfirmation } = useServices();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void showConfirmation({
      title: t('common.discardChanges'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
