import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Video } from '../../api/schemas/videos';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { SPACING } from '../../context/theme';
import { formatDuration } from '../../utils/Formatter';
import { VideoCard } from './VideoCard';

const MAX_RELATED_VIDEO_COUNT = 3;

interface VideoDetailsProps {
  video: Video;
  catalog: Video[];
  onVideoPress: (videoId: string) => void;
}

export function VideoDetails({ video, catalog, onVideoPress }: VideoDetailsProps): ReactElement {
  const { t } = useTranslation();
  const relatedVideos = catalog
    .filter(({ id, category }) => category === video.category && id !== video.id)
    .slice(0, MAX_RELATED_VIDEO_COUNT);
  return (
    <>
      <View style={styles.credits}>
        <AppText variant="sectionTitle" role="heading">
          {video.title}
        </AppText>
        <AppText tone="secondaryText">
          {[t('stream.withCoach', { coach: video.coach }), formatDuration(video.durationS)].join(
            ' · ',
          )}
        </AppText>
      </View>
      {relatedVideos.length > 0 && (
        <Section title={t('stream.moreLikeThis')}>
          {relatedVideos.map((relatedVideo) => (
            <VideoCard
              key={relatedVideo.id}
              video={relatedVideo}
              layout="row"
              onPress={onVideoPress}
            />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credits: { gap: SPACING.xs },
});
