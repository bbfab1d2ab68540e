import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Video } from '../../api/schemas/videos';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { isWatched } from '../../domain/videos/positions';
import { useFormatter } from '../../hooks/useFormatter';
import { formatCategory } from './formatCategory';
import { useVideoPositionS } from './useVideoCatalog';

interface VideoCardProps {
  video: Video;
  /** A `row` has its thumbnail beside the text, and the others above it. */
  layout: 'featured' | 'tile' | 'row';
  onPress: (videoId: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function VideoCard({ video, layout, onPress, style }: VideoCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const positionS = useVideoPositionS(video);
  const isRow = layout === 'row';

  const formatMinutes = (durationS: number): string =>
    formatter.formatHoursAndMinutes(Math.max(60, durationS));
  const details = [formatCategory(t, video.category), formatMinutes(video.durationS)];
  const progressText = isWatched(positionS, video.durationS)
    ? t('stream.watched')
    : t('stream.timeLeft', { duration: formatMinutes(video.durationS - positionS) });
  const spokenParts = [
    video.title,
    video.coach,
    ...details,
    ...(positionS > 0 ? [progressText] : []),
  ];

  return (
    <Touchable
      aria-label={spokenParts.join(', ')}
      onPress={() => onPress(video.id)}
      style={[
        styles.card,
        isRow ? styles.rowCard : styles.tileCard,
        { backgroundColor: colors.card, borderColor: colors.track },
        style,
      ]}
    >
      <Image
        // The signed URL changes twice a day, and the key does not.
        source={{ uri: video.thumbUrl, cacheKey: `${video.id}/${video.thumbKey}` }}
        accessibilityLabel=""
        style={[isRow ? styles.rowThumbnail : styles.thumbnail, { backgroundColor: colors.track }]}
      />
      <View style={[styles.text, isRow ? styles.rowText : styles.tileText]}>
        <AppText variant={layout === 'featured' ? 'cardTitle' : 'strong'} numberOfLines={3}>
          {video.title}
        </AppText>
        <AppText variant="label" numberOfLines={1}>
          {video.coach}
        </AppText>
        <AppText variant="label" tone="secondaryText">
          {details.join(' · ')}
        </AppText>
        {positionS > 0 && (
          <View aria-hidden style={styles.progress}>
            <View style={styles.progressBar}>
              <ProgressBar label={progressText} fraction={positionS / video.durationS} />
            </View>
            <AppText variant="caption">{progressText}</AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  // The border keeps the card's shape when the thumbnail has the colour of the screen.
  tileCard: { borderWidth: StyleSheet.hairlineWidth },
  rowCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  thumbnail: { width: '100%', aspectRatio: 16 / 9 },
  rowThumbnail: { width: '38%', aspectRatio: 3 / 2, borderRadius: RADIUS.choice },
  text: { gap: 2 },
  tileText: { padding: SPACING.md },
  rowText: { flex: 1, paddingRight: SPACING.xs },
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  progressBar: { flexGrow: 1, flexBasis: 40 },
});
