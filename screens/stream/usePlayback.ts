import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useRef, useState } from 'react';

import type { Video } from '../../api/schemas/videos';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useServices } from '../../context/ServicesContext';
import { getResumePositionS } from '../../domain/videos/positions';
import { PlaybackController } from '../../services/videos/PlaybackController';
import { useVideoPositionS } from './useVideoCatalog';

interface Playback {
  player: VideoPlayer;
  setFullscreen: (isFullscreen: boolean) => void;
}

/** Plays `video` from its saved position, and pauses it when the screen or the app is left. */
export function usePlayback(video: Video): Playback {
  const { appState } = useServices();
  const { videoProgress } = useAccountServices();
  const isFocused = useIsFocused();
  const player = useVideoPlayer(video.mediaUrl);
  const [startPositionS] = useState(getResumePositionS(useVideoPositionS(video), video.durationS));
  const controllerRef = useRef<PlaybackController>(null);
  const isFullscreenRef = useRef(false);

  useEffect(() => {
    const controller = new PlaybackController({
      player,
      startPositionS,
      durationS: video.durationS,
      savePosition: (positionS) => void videoProgress.savePosition(video.id, positionS),
    });
    controllerRef.current = controller;
    // Android's fullscreen player is another activity, so the app counts as in the background
    // while it shows. expo-video pauses that player itself when the user leaves it.
    function pauseInBackground(): void {
      if (!appState.getState().isForeground && !isFullscreenRef.current) controller.pausePlayback();
    }
    pauseInBackground();
    const unsubscribe = appState.subscribe(pauseInBackground);
    return () => {
      unsubscribe();
      controller.dispose();
    };
  }, [appState, player, startPositionS, video.durationS, video.id, videoProgress]);

  useEffect(() => {
    if (!isFocused) controllerRef.current?.pausePlayback();
  }, [isFocused]);

  return {
    player,
    setFullscreen(isFullscreen) {
      isFullscreenRef.current = isFullscreen;
    },
  };
}
