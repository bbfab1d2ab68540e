import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { LoadingIndicator } from './LoadingIndicator';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** Shows the loading and error states of `query`, then `children` with its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <LoadingIndicator />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
