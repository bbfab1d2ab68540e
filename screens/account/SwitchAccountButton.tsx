import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

/** The way back to Sign-in from the screens that come before Home. */
export function SwitchAccountButton(): ReactElement {
  const { t } = useTranslation();
  const { accountManager } = useServices();
  const signOut = useAction(() => accountManager.signOut());
  return <Button variant="plain" label={t('account.useAnother')} onPress={signOut.mutate} />;
}
