import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { CONTENT_COLUMN, SIZE, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';

/** `Sortable.Grid` is not virtualised, and an imported program can have hundreds of rows. */
const PAGE_SIZE = 30;

const ScrollViewRefContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(undefined);

/** Scrolls when an item of a `SortableList` inside it is dragged to an edge. */
export function SortableScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
    </Animated.ScrollView>
  );
}

interface SortableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Names the item in the label of its handle. */
  getName: (item: Item) => string;
  /** `handle` is null in a list of one item. */
  renderItem: (item: Item, handle: ReactNode) => ReactNode;
  onReorder: (items: Item[]) => void;
}

/** A handle drags its item. A tap on it shows move buttons, for those who cannot drag. */
export function SortableList<Item>({
  items,
  getKey,
  getName,
  renderItem,
  onReorder,
}: SortableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const [expandedKey, setExpandedKey] = useState<string>();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // An item that the user adds to a fully visible list must not need "Show more".
  if (items.length === visibleCount + 1) setVisibleCount(items.length);
  const canReorder = items.length > 1;

  function moveItem(item: Item, targetIndex: number): void {
    const reorderedItems = items.filter((candidate) => getKey(candidate) !== getKey(item));
    reorderedItems.splice(targetIndex, 0, item);
    onReorder(reorderedItems);
  }

  function renderHandle(item: Item): ReactElement {
    const isExpanded = getKey(item) === expandedKey;
    return (
      <Sortable.Handle>
        <Touchable
          aria-label={t('programs.reorder.handle', { name: getName(item) })}
          aria-expanded={isExpanded}
          onPress={() => setExpandedKey(isExpanded ? undefined : getKey(item))}
          style={styles.handle}
        >
          <Icon name={isExpanded ? 'checkmark' : 'reorder-two'} color={colors.secondaryText} />
        </Touchable>
      </Sortable.Handle>
    );
  }

  function renderMoveButtons(item: Item, index: number): ReactElement {
    return (
      <View style={styles.moveButtons}>
        <AppText variant="label" tone="secondaryText" aria-live="polite">
          {t('programs.position', { position: index + 1, total: items.length })}
        </AppText>
        <IconButton
          icon="arrow-up"
          label={t('programs.reorder.up')}
          isDisabled={index === 0}
          onPress={() => moveItem(item, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('programs.reorder.down')}
          isDisabled={index === items.length - 1}
          onPress={() => moveItem(item, index + 1)}
        />
      </View>
    );
  }

  return (
    <>
      <Sortable.Grid
        customHandle
        data={items.slice(0, visibleCount)}
        keyExtractor={getKey}
        rowGap={SPACING.sm}
        scrollableRef={use(ScrollViewRefContext)}
        overDrag="vertical"
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        onDragStart={() => haptics.playHaptic('selection')}
        onDragEnd={({ data }) => onReorder([...data, ...items.slice(visibleCount)])}
        onActiveItemDropped={() => setExpandedKey(undefined)}
        renderItem={({ item, index }) => (
          <View>
            {renderItem(item, canReorder ? renderHandle(item) : null)}
            {canReorder && getKey(item) === expandedKey && renderMoveButtons(item, index)}
          </View>
        )}
      />
      {visibleCount < items.length && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('programs.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
  handle: {
    width: SIZE.touchTarget,
    height: SIZE.liveControl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  moveButtons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});
