import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { useServices } from '../../context/ServicesContext';
import { describeRequestError } from './describeRequestError';

interface RequestErrorBannerProps {
  error: Error | null;
  /** Offered when the server could not be reached. */
  onRetry: () => void;
}

export function RequestErrorBanner({
  error,
  onRetry,
}: RequestErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useServices();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      title={describeRequestError(t, error, clock.getTimeMs())}
      action={
        error instanceof NetworkError
          ? { label: t('common.retry'), variant: 'outline', onPress: onRetry }
          : undefined
      }
    />
  );
}
