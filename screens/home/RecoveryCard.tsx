import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { SPACING } from '../../context/theme';
import { getRecoveryBand } from '../../domain/recovery/recoveryScore';
import { useRecoveryToday } from '../../hooks/useProgressReports';
import { clampNumber } from '../../utils/numbers';
import { BandBadge } from './BandBadge';
import { HomeCard } from './HomeCard';
import { ScoreRing } from './ScoreRing';

/** The part of the window's width that the margins and the text need. The ring gets the rest. */
const RESERVED_WIDTH = 244;
const RING_SIZE = { min: 76, max: 124 };

export function RecoveryCard({ onOpen }: { onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const query = useRecoveryToday();
  const ringSize = clampNumber(width - RESERVED_WIDTH, RING_SIZE.min, RING_SIZE.max);

  return (
    <HomeCard index={1}>
      <QueryView query={query}>
        {({ score }) => (
          <View style={styles.row}>
            <View style={styles.details}>
              <AppText variant="cardTitle" role="heading">
                {t('recovery.score')}
              </AppText>
              {score === undefined ? (
                <AppText variant="strong">{t('recovery.notEnoughData')}</AppText>
              ) : (
                <BandBadge band={getRecoveryBand(score)} />
              )}
              <Button
                shape="pill"
                label={t(score === undefined ? 'home.setUpRecovery' : 'home.openRecovery')}
                onPress={onOpen}
                style={styles.button}
              />
            </View>
            <ScoreRing score={score} size={ringSize} />
          </View>
        )}
      </QueryView>
    </HomeCard>
  );
}

const styles = StyleSheet.create({
  // With large text, the ring wraps onto its own line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
  details: { flexShrink: 1, alignItems: 'flex-start', gap: SPACING.sm },
  button: { marginTop: SPACING.sm },
});
