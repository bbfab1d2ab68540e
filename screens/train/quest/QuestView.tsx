import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { LoadingIndicator } from '../../../components/LoadingIndicator';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { SPACING } from '../../../context/theme';
import { getChallenge } from '../../../domain/quest/progress';
import { countRivalsBeaten, XP_PER_SECOND } from '../../../domain/quest/rivals';
import { useFocusedStore } from '../../../hooks/useFocusedStore';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { QuestStatistics } from './QuestStatistics';
import { RivalCard } from './RivalCard';
import { TargetCard } from './TargetCard';
import { VictoryCard } from './VictoryCard';

/** In active seconds, so that the celebration ends with a packet and needs no timer. */
const CELEBRATION_DURATION_S = 5;
/** A shorter window cannot show both cards, so the target comes before the rival. */
const MIN_TALL_WINDOW_HEIGHT = 740;
const PORTRAIT_WIDTH_FRACTION = 0.33;
const MAX_PORTRAIT_SIZE = 160;

export function QuestView({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { questRunner } = useAccountServices();
  const quest = useFocusedStore(questRunner.store, (state) => state.quest);
  const live = useLiveSession((liveSession) => liveSession);
  if (!quest || !live) return <LoadingIndicator />;

  const { progress, settings, lastVictoryAtS = -Infinity } = quest;
  const challenge = getChallenge(progress, live.metrics, settings);
  const rivalsBeaten = countRivalsBeaten(progress.xp);
  const isCelebrating = live.session.durationS - lastVictoryAtS < CELEBRATION_DURATION_S;
  const isScoring = live.session.state === 'active' && challenge?.guidance === 'hold';
  const isWindowTall = height >= MIN_TALL_WINDOW_HEIGHT;
  const portraitSize = Math.min(MAX_PORTRAIT_SIZE, Math.round(width * PORTRAIT_WIDTH_FRACTION));

  return (
    <View style={styles.column}>
      <View style={[styles.column, !isWindowTall && styles.reversed]}>
        {isCelebrating ? (
          <VictoryCard beatenLevel={rivalsBeaten} portraitSize={portraitSize} />
        ) : (
          <RivalCard xp={progress.xp} isLosingEnergy={isScoring} portraitSize={portraitSize} />
        )}
        {challenge ? (
          <TargetCard challenge={challenge} live={live} />
        ) : (
          <Banner
            icon="hourglass-outline"
            title={t('quest.noData.title')}
            message={t('quest.noData.message')}
          />
        )}
      </View>
      <QuestStatistics xp={progress.xp} turn={challenge?.turn} live={live} />
      {children}
      {rivalsBeaten === 0 && (
        <AppText variant="label" tone="secondaryText" isCentered>
          {t('quest.hint', { xp: XP_PER_SECOND })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  reversed: { flexDirection: 'column-reverse' },
});
