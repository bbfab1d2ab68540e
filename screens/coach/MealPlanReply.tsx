import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Meal, MealPlan } from '../../api/schemas/coach';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { findMealPlanAllergens } from '../../domain/coach/replyAllergens';
import { removeMarkup } from '../../domain/coach/replyText';
import { useFormatter } from '../../hooks/useFormatter';
import { calculateSum } from '../../utils/statistics';
import { formatAllergens } from './formatAllergens';

interface MealPlanReplyProps {
  mealPlan: MealPlan;
  /** Undefined without a dietary profile. */
  allergies: readonly string[] | undefined;
}

/** The only component that displays a plan, so no plan appears without passing the allergen check. */
export function MealPlanReply({ mealPlan, allergies }: MealPlanReplyProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!allergies)
    return (
      <Banner
        icon="eye-off-outline"
        title={t('mealPlan.hidden')}
        message={t('mealPlan.unchecked')}
      />
    );

  const matches = findMealPlanAllergens(mealPlan, allergies);
  if (matches.length > 0) {
    const message = t('mealPlan.rejected', { allergens: formatAllergens(t, matches) });
    return <Banner tone="danger" icon="warning" title={t('mealPlan.hidden')} message={message} />;
  }

  const totalKcal = calculateSum(mealPlan.meals.map(({ kcal }) => kcal));
  return (
    <View style={styles.reply}>
      <Card>
        <View style={styles.lines}>
          <AppText variant="cardTitle" role="heading">
            {t('mealPlan.title')}
          </AppText>
          <AppText variant="label" tone="secondaryText">
            {t('mealPlan.total', { energy: formatter.formatEnergy(totalKcal).text })}
          </AppText>
        </View>
        {mealPlan.meals.map((meal, index) => (
          <MealDetails key={index} meal={meal} />
        ))}
      </Card>
      <AppText variant="caption" tone="secondaryText" style={styles.disclaimer}>
        {t('mealPlan.disclaimer')}
      </AppText>
    </View>
  );
}

function MealDetails({ meal }: { meal: Meal }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  return (
    <View accessible style={[styles.lines, styles.meal, { borderColor: colors.track }]}>
      <View style={styles.mealHeader}>
        <AppText variant="label" tone="secondaryText">
          {t(`mealPlan.mealTypes.${meal.mealType}`)}
        </AppText>
        <AppText variant="label" tone="secondaryText">
          {formatter.formatEnergy(meal.kcal).text}
        </AppText>
      </View>
      <AppText variant="strong">{removeMarkup(meal.name)}</AppText>
      <View>
        {meal.ingredients.map((ingredient, index) => (
          <View key={index} style={styles.ingredient}>
            <AppText aria-hidden tone="secondaryText">
              •
            </AppText>
            <AppText style={styles.ingredientText}>{removeMarkup(ingredient)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: SPACING.sm },
  lines: { gap: SPACING.xs },
  meal: { paddingTop: SPACING.md, borderTopWidth: 1 },
  mealHeader: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  ingredient: { flexDirection: 'row', gap: SPACING.sm },
  ingredientText: { flex: 1 },
  disclaimer: { paddingHorizontal: SPACING.lg },
});
