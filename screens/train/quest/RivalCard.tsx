import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { SPACING } from '../../../context/theme';
import { FULL_ENERGY, getCurrentRival, getRivalMood } from '../../../domain/quest/rivals';
import { AnimatedView } from './AnimatedView';
import { PANTING_ANIMATION, SLIDE_IN_ANIMATION } from './animations';
import { RivalPortrait } from './RivalPortrait';

interface RivalCardProps {
  xp: number;
  isLosingEnergy: boolean;
  portraitSize: number;
}

export const RivalCard = memo(function RivalCard({
  xp,
  isLosingEnergy,
  portraitSize,
}: RivalCardProps): ReactElement {
  const { t } = useTranslation();
  const { id, level, energy } = getCurrentRival(xp);
  const mood = getRivalMood(energy);
  const name = t(`quest.rivals.${id}.name`);

  return (
    <Card style={styles.card}>
      <AnimatedView animation={SLIDE_IN_ANIMATION} style={styles.content}>
        <RivalPortrait
          rivalId={id}
          mood={mood}
          size={portraitSize}
          animation={isLosingEnergy ? PANTING_ANIMATION : undefined}
        />
        <View style={styles.details}>
          <View accessible>
            <AppText variant="label" tone="secondaryText">
              {t('quest.level', { level })}
            </AppText>
            <AppText variant="sectionTitle">{name}</AppText>
            <AppText variant="label" tone="secondaryText">
              {t('quest.quote', { text: t(`quest.rivals.${id}.${mood}`) })}
            </AppText>
          </View>
          <View>
            <View aria-hidden style={styles.energy}>
              <AppText variant="liveValue">{energy}</AppText>
              <AppText variant="label" tone="secondaryText">
                {t('quest.energy')}
              </AppText>
            </View>
            <ProgressBar label={t('quest.rivalEnergy', { name })} fraction={energy / FULL_ENERGY} />
          </View>
        </View>
      </AnimatedView>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.md, overflow: 'hidden' },
  content: { flexDirection: 'row', gap: SPACING.md },
  details: { flex: 1, justifyContent: 'space-between' },
  energy: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
});
