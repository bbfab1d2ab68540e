import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Statistic } from '../../../components/Statistic';
import { calculateGoalDistance } from '../../../domain/progress/weight';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';

/** Shows how far `weightKg` is from the goal, or offers to set one. */
export function GoalStatistic({ weightKg }: { weightKg: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { goalWeightKg } = useProfile();
  if (goalWeightKg === undefined) {
    return (
      <Button
        variant="outline"
        shape="pill"
        label={t('weight.setGoal')}
        onPress={() => navigation.navigate('Profile')}
      />
    );
  }

  const { position, distanceKg } = calculateGoalDistance(weightKg, goalWeightKg);
  if (position === 'reached') {
    return (
      <Statistic
        label={t('weight.goal')}
        value={t('weight.goalReached')}
        style={styles.statistic}
      />
    );
  }
  const { value, unit } = formatter.formatWeight(distanceKg);
  return (
    <Statistic
      label={t(`weight.goalPositions.${position}`)}
      value={value}
      unit={unit}
      style={styles.statistic}
    />
  );
}

const styles = StyleSheet.create({
  statistic: { alignItems: 'flex-end' },
});
