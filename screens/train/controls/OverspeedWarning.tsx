import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useControlState } from '../../../hooks/useControlState';

export function OverspeedWarning(): ReactElement | null {
  const { t } = useTranslation();
  const cause = useControlState((state) => state.overspeedCause);
  if (cause === undefined) return null;
  return (
    <Banner
      tone="danger"
      title={t(`controls.overspeed.${cause}`)}
      message={t('controls.overspeed.message')}
    />
  );
}
