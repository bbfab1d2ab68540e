import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { getRivalId } from '../../../domain/quest/rivals';
import { AnimatedView } from './AnimatedView';
import { SHAKE_ANIMATION, ZOOM_IN_ANIMATION } from './animations';
import { RivalPortrait } from './RivalPortrait';
import { StarBurst } from './StarBurst';

interface VictoryCardProps {
  beatenLevel: number;
  portraitSize: number;
}

export const VictoryCard = memo(function VictoryCard({
  beatenLevel,
  portraitSize,
}: VictoryCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rivalId = getRivalId(beatenLevel);
  const nextLevel = beatenLevel + 1;

  return (
    <Card
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.card, { backgroundColor: colors.primary }]}
    >
      <View>
        <StarBurst color={colors.outline} />
        <AnimatedView animation={SHAKE_ANIMATION}>
          <RivalPortrait rivalId={rivalId} mood="beaten" size={portraitSize} />
        </AnimatedView>
      </View>
      <AnimatedView animation={ZOOM_IN_ANIMATION} style={styles.details}>
        <View>
          <AppText variant="sectionTitle" tone="onPrimary">
            {t('quest.victory.title', { name: t(`quest.rivals.${rivalId}.name`) })}
          </AppText>
          <AppText variant="label" tone="onPrimary">
            {t('quest.quote', { text: t(`quest.rivals.${rivalId}.beaten`) })}
          </AppText>
        </View>
        <View>
          <AppText variant="title" tone="onPrimary">
            {t('quest.level', { level: nextLevel })}
          </AppText>
          <AppText variant="label" tone="onPrimary">
            {t('quest.victory.next', { name: t(`quest.rivals.${getRivalId(nextLevel)}.name`) })}
          </AppText>
        </View>
      </AnimatedView>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.md, overflow: 'hidden' },
  details: { flex: 1, justifyContent: 'space-between' },
});
