import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceButton } from '../../components/ChoiceButton';
import { HorizontalList } from '../../components/HorizontalList';
import { SPACING } from '../../context/theme';
import { formatCategory } from './formatCategory';

interface CategoryChipsProps {
  categories: string[];
  /** Undefined selects every category. */
  selectedCategory: string | undefined;
  onSelect: (category: string | undefined) => void;
}

export function CategoryChips({
  categories,
  selectedCategory,
  onSelect,
}: CategoryChipsProps): ReactElement {
  const { t, i18n } = useTranslation();
  // Sorted by name, so that a new release does not move the chips.
  const choices = categories
    .map((category) => ({ category, label: formatCategory(t, category) }))
    .sort((first, second) => first.label.localeCompare(second.label, i18n.language));
  return (
    <HorizontalList
      role="radiogroup"
      aria-label={t('stream.category')}
      gap={SPACING.sm}
      data={[{ category: undefined, label: t('stream.allCategories') }, ...choices]}
      renderItem={({ item: { category, label } }) => (
        <ChoiceButton
          shape="pill"
          label={label}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      )}
    />
  );
}
