import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Statistic } from '../../../components/Statistic';
import { SPACING } from '../../../context/theme';
import {
  FULL_ENERGY,
  getCurrentRival,
  getRivalMood,
  RIVAL_IDS,
  type RivalId,
  type RivalMood,
} from '../../../domain/quest/rivals';
import type { Session } from '../../../domain/session/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { RivalPortrait } from '../quest/RivalPortrait';

const PORTRAIT_SIZE = 72;

export function QuestResults({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!session.modesUsed.includes('quest')) return null;

  const { id, level, energy } = getCurrentRival(session.xp);

  function describeOutcome(): string {
    const name = t(`quest.rivals.${id}.name`);
    if (session.xp === 0) return t('quest.results.noScore', { name });
    if (energy === FULL_ENERGY) return t('quest.results.nextRival', { name, level });
    return t('quest.results.weakenedRival', { name, level, energy });
  }

  return (
    <Card title={t('modes.quest.name')}>
      <View style={styles.statistics}>
        <Statistic
          label={t('quest.results.rivalsBeaten')}
          value={formatter.formatNumber(session.rivalsBeaten)}
          style={styles.statistic}
        />
        <Statistic
          label={t('quest.xp')}
          value={formatter.formatNumber(session.xp)}
          style={styles.statistic}
        />
      </View>
      <View style={styles.rivals}>
        {RIVAL_IDS.slice(0, level).map((rivalId, index) => (
          <RivalTile
            key={rivalId}
            rivalId={rivalId}
            mood={index < session.rivalsBeaten ? 'beaten' : getRivalMood(energy)}
          />
        ))}
      </View>
      <AppText variant="label" tone="secondaryText">
        {describeOutcome()}
      </AppText>
    </Card>
  );
}

function RivalTile({ rivalId, mood }: { rivalId: RivalId; mood: RivalMood }): ReactElement {
  const { t } = useTranslation();
  const name = t(`quest.rivals.${rivalId}.name`);
  const isBeaten = mood === 'beaten';
  return (
    <View
      accessible
      role="img"
      aria-label={isBeaten ? t('quest.victory.title', { name }) : name}
      style={styles.tile}
    >
      <RivalPortrait rivalId={rivalId} mood={mood} size={PORTRAIT_SIZE} />
      <View style={styles.name}>
        {isBeaten && <Icon name="checkmark-circle" size={16} />}
        <AppText variant="label" tone={isBeaten ? 'text' : 'secondaryText'}>
          {name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row' },
  statistic: { flex: 1 },
  rivals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { alignItems: 'center', gap: SPACING.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
