import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useControlState } from '../../../hooks/useControlState';

export function StopWarning(): ReactElement | null {
  const { t } = useTranslation();
  const isStopUnconfirmed = useControlState((state) => state.isStopUnconfirmed);
  if (!isStopUnconfirmed) return null;
  return (
    <Banner
      tone="danger"
      title={t('controls.stopWarning.title')}
      message={t('controls.stopWarning.message')}
    />
  );
}
