import type { ReactElement } from 'react';

import type { Video } from '../../api/schemas/videos';
import { HorizontalList, useContentWidth } from '../../components/HorizontalList';
import { SPACING } from '../../context/theme';
import { SectionHeading } from './SectionHeading';
import { VideoCard } from './VideoCard';

/** Of the content column. Part of the next card stays visible, which shows that the row scrolls. */
const CARD_WIDTH_FRACTIONS = { featured: 0.92, tile: 0.58 };

interface VideoCarouselProps {
  title: string;
  videos: Video[];
  layout: keyof typeof CARD_WIDTH_FRACTIONS;
  onVideoPress: (videoId: string) => void;
}

export function VideoCarousel({
  title,
  videos,
  layout,
  onVideoPress,
}: VideoCarouselProps): ReactElement | null {
  const width = Math.round(useContentWidth() * CARD_WIDTH_FRACTIONS[layout]);
  if (videos.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <HorizontalList
        role="group"
        aria-label={title}
        gap={SPACING.md}
        data={videos}
        renderItem={({ item }) => (
          <VideoCard video={item} layout={layout} onPress={onVideoPress} style={{ width }} />
        )}
        initialNumToRender={3}
        snapToInterval={width + SPACING.md}
        decelerationRate="fast"
      />
    </>
  );
}
