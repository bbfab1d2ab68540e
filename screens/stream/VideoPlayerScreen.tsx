import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { CONTENT_COLUMN, SPACING } from '../../context/theme';
import { useHasLiveSession } from '../../hooks/useLiveSession';
import type { StreamStackParamList, TabScreenProps } from '../../navigation/types';
import { BeltButton } from '../train/controls/BeltButton';
import { ControlNotices } from '../train/controls/ControlNotices';
import { formatCategory } from './formatCategory';
import { LiveMetrics } from './LiveMetrics';
import { useVideoCatalog } from './useVideoCatalog';
import { VideoDetails } from './VideoDetails';
import { VideoFrame } from './VideoFrame';

export function VideoPlayerScreen({
  navigation,
  route,
}: TabScreenProps<StreamStackParamList, 'VideoPlayer'>): ReactElement {
  const { t } = useTranslation();
  const { videos = [] } = useVideoCatalog();
  const hasLiveSession = useHasLiveSession();
  const { videoId } = route.params;
  const video = videos.find(({ id }) => id === videoId);

  return (
    <Screen
      title={video ? formatCategory(t, video.category) : t('stream.title')}
      hasBackButton
      isScrollable={false}
      footer={hasLiveSession && <BeltButton />}
    >
      <VideoFrame videoId={videoId} />
      <ScrollView tabIndex={0} style={styles.details} contentContainerStyle={styles.content}>
        {hasLiveSession && <ControlNotices />}
        <LiveMetrics />
        {video && (
          <VideoDetails
            video={video}
            catalog={videos}
            onVideoPress={(id) => navigation.replace('VideoPlayer', { videoId: id })}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
  content: { ...CONTENT_COLUMN, gap: SPACING.lg, paddingVertical: SPACING.lg },
});
