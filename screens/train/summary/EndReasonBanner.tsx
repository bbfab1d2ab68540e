import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { useAccountServices } from '../../../context/AccountServicesContext';

/** Says why the session ended without a tap. Leaving the screen acknowledges that notice. */
export function EndReasonBanner({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder } = useAccountServices();
  const reason = useStore(recorder.store, ({ notice }) =>
    notice?.session.id === sessionId ? notice.reason : undefined,
  );

  useEffect(() => {
    if (reason === undefined) return undefined;
    return navigation.addListener('beforeRemove', () => recorder.dismissNotice());
  }, [navigation, recorder, reason]);

  if (reason === undefined) return null;
  return (
    <Banner
      title={t(`sessionNotice.${reason}.title`)}
      message={t(`sessionNotice.${reason}.message`)}
    />
  );
}
