import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Screen } from '../../components/Screen';
import type { StreamStackParamList, TabScreenProps } from '../../navigation/types';
import { OfflineNotice } from './OfflineNotice';
import { useVideoCatalog } from './useVideoCatalog';
import { VideoList } from './VideoList';

export function StreamScreen({
  navigation,
}: TabScreenProps<StreamStackParamList, 'Stream'>): ReactElement {
  const { t } = useTranslation();
  const { videos, isOffline, isFetching, reloadVideos } = useVideoCatalog();
  const retryLoad = (): void => void reloadVideos();

  function renderEmptyContent(): ReactElement {
    if (isFetching) return <LoadingIndicator />;
    return isOffline ? (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('stream.loadFailed')}
        message={t('stream.checkConnection')}
        action={{ label: t('common.retry'), onPress: retryLoad }}
      />
    ) : (
      <EmptyState
        icon="film-outline"
        title={t('stream.emptyTitle')}
        message={t('stream.emptyMessage')}
        action={{ label: t('stream.checkAgain'), onPress: retryLoad }}
      />
    );
  }

  if (!videos?.length) return <Screen title={t('stream.title')}>{renderEmptyContent()}</Screen>;
  return (
    <Screen title={t('stream.title')} isScrollable={false}>
      {isOffline && <OfflineNotice isRetrying={isFetching} onRetry={retryLoad} />}
      <VideoList
        videos={videos}
        onVideoPress={(videoId) => navigation.navigate('VideoPlayer', { videoId })}
        onRefresh={reloadVideos}
      />
    </Screen>
  );
}
