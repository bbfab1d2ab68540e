import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { CONTENT_COLUMN, DARK_THEME } from '../../context/theme';
import { ThemeContext } from '../../context/ThemeContext';
import { usePlayableVideo } from './useVideoCatalog';
import { VideoPlayback } from './VideoPlayback';

/** The player with its loading and error states. A retry gets a new URL and a new player. */
export function VideoFrame({ videoId }: { videoId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [retryCount, setRetryCount] = useState(0);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const { data: video, isError } = usePlayableVideo(videoId, retryCount);

  function retryPlayback(): void {
    setHasPlaybackFailed(false);
    setRetryCount(retryCount + 1);
  }

  if (video === null) {
    return (
      <ScrollView style={styles.notice} contentContainerStyle={CONTENT_COLUMN}>
        <EmptyState
          icon="videocam-off-outline"
          title={t('stream.removed')}
          action={{ label: t('stream.browse'), onPress: () => navigation.goBack() }}
        />
      </ScrollView>
    );
  }
  if (isError || hasPlaybackFailed) {
    return (
      <ScrollView style={styles.notice} contentContainerStyle={CONTENT_COLUMN}>
        <EmptyState
          icon="cloud-offline-outline"
          title={t('stream.playFailed')}
          message={t('stream.checkConnection')}
          action={{ label: t('common.retry'), onPress: retryPlayback }}
        />
      </ScrollView>
    );
  }
  return (
    <ThemeContext value={DARK_THEME}>
      <View style={styles.frame}>
        {video ? (
          <VideoPlayback video={video} onError={() => setHasPlaybackFailed(true)} />
        ) : (
          <LoadingIndicator />
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0 },
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    justifyContent: 'center',
    backgroundColor: DARK_THEME.colors.card,
  },
});
