import { useEvent, useEventListener } from 'expo';
import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Video } from '../../api/schemas/videos';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { useHasLiveSession } from '../../hooks/useLiveSession';
import { usePlayback } from './usePlayback';

interface VideoPlaybackProps {
  video: Video;
  onError: () => void;
}

export function VideoPlayback({ video, onError }: VideoPlaybackProps): ReactElement {
  const hasLiveSession = useHasLiveSession();
  const { player, setFullscreen } = usePlayback(video);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEventListener(player, 'statusChange', (event) => {
    if (event.status === 'error') onError();
  });

  return (
    <>
      <VideoView
        player={player}
        aria-label={video.title}
        contentFit="contain"
        // The fullscreen player hides "Stop belt", and on Android it suspends JavaScript timers.
        fullscreenOptions={{ enable: !hasLiveSession, orientation: 'landscape' }}
        onFullscreenEnter={() => setFullscreen(true)}
        onFullscreenExit={() => setFullscreen(false)}
        style={styles.video}
      />
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <LoadingIndicator />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  overlay: { justifyContent: 'center', pointerEvents: 'none' },
});
