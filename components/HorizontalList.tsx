import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View, type FlatListProps } from 'react-native';

import { CONTENT_COLUMN } from '../context/theme';

export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min((width * Number.parseFloat(CONTENT_COLUMN.width)) / 100, CONTENT_COLUMN.maxWidth);
}

interface HorizontalListProps<Item> extends FlatListProps<Item> {
  gap: number;
}

/** A row that starts at the content column and scrolls across the full width of the screen. */
export function HorizontalList<Item>({
  gap,
  ...listProps
}: HorizontalListProps<Item>): ReactElement {
  const paddingHorizontal = (useWindowDimensions().width - useContentWidth()) / 2;
  return (
    <View>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap, paddingHorizontal }}
        {...listProps}
      />
    </View>
  );
}
