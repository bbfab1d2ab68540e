import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Video } from '../../api/schemas/videos';
import { useServices } from '../../context/ServicesContext';
import { CONTENT_COLUMN, SPACING } from '../../context/theme';
import { buildCatalogSections } from '../../domain/videos/catalog';
import { useAction } from '../../hooks/useAction';
import { CategoryChips } from './CategoryChips';
import { formatCategory } from './formatCategory';
import { SectionHeading } from './SectionHeading';
import { VideoCard } from './VideoCard';
import { VideoCarousel } from './VideoCarousel';

interface VideoListProps {
  videos: Video[];
  onVideoPress: (videoId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function VideoList({ videos, onVideoPress, onRefresh }: VideoListProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const refresh = useAction(() => onRefresh());
  const [chosenCategory, setChosenCategory] = useState<string>();
  const { featuredVideos, newReleases, categories } = useMemo(
    () => buildCatalogSections(videos, clock.getTimeMs()),
    [videos, clock],
  );
  // A reload can remove the chosen category.
  const category = categories.find((candidate) => candidate === chosenCategory);

  return (
    <FlatList
      data={category === undefined ? videos : videos.filter((video) => video.category === category)}
      renderItem={({ item }) => (
        <VideoCard video={item} layout="row" onPress={onVideoPress} style={styles.row} />
      )}
      ListHeaderComponent={
        <>
          <CategoryChips
            categories={categories}
            selectedCategory={category}
            onSelect={setChosenCategory}
          />
          {category === undefined ? (
            <>
              <VideoCarousel
                title={t('stream.featured')}
                videos={featuredVideos}
                layout="featured"
                onVideoPress={onVideoPress}
              />
              <VideoCarousel
                title={t('stream.newReleases')}
                videos={newReleases}
                layout="tile"
                onVideoPress={onVideoPress}
              />
              <SectionHeading title={t('stream.allVideos')} />
            </>
          ) : (
            <SectionHeading title={formatCategory(t, category)} />
          )}
        </>
      }
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  row: { ...CONTENT_COLUMN, marginBottom: SPACING.md },
});
