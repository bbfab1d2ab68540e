// Replaces expo-video in Jest, where its native module is missing at import.
import { useEffect, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import { FakeVideoPlayer } from '../../dev/fakes/FakeVideoPlayer';

export function useVideoPlayer(source: string) {
  const player = useMemo(() => new FakeVideoPlayer(source), [source]);
  useEffect(() => () => player.release(), [player]);
  return player;
}

/** A test reads the player from this view's props. */
export function VideoView(props: ViewProps) {
  return <View testID="video-view" {...props} />;
}
