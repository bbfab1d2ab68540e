import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SPACING } from '../../../context/theme';
import { getRecoveryBand, RECOVERY_INPUTS } from '../../../domain/recovery/recoveryScore';
import { useHealthAccess, useNeedsHealthSetup } from '../../../hooks/useHealthAccess';
import { BandBadge } from '../BandBadge';
import { ScoreRing } from '../ScoreRing';
import { useBandColor } from '../useBandColor';

export function ScoreOverview({ score }: { score: number | undefined }): ReactElement {
  return (
    <View style={styles.overview}>
      {score === undefined ? <MissingScore /> : <Score score={score} />}
    </View>
  );
}

function Score({ score }: { score: number }): ReactElement {
  const { t } = useTranslation();
  const band = getRecoveryBand(score);
  const color = useBandColor(band);
  return (
    <>
      <ScoreRing score={score} size={168} color={color} />
      <BandBadge band={band} />
      <AppText tone="secondaryText" isCentered>
        {t(`recovery.advice.${band}`)}
      </AppText>
    </>
  );
}

function MissingScore(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnsupported = useHealthAccess()?.availability === 'unsupported';
  const needsSetup = useNeedsHealthSetup(RECOVERY_INPUTS);
  const nextStep = needsSetup ? 'permission' : 'device';
  return (
    <>
      <ScoreRing size={112} />
      <AppText variant="cardTitle" isCentered>
        {t('recovery.notEnoughData')}
      </AppText>
      <AppText tone="secondaryText" isCentered>
        {t('recovery.requirement')}
      </AppText>
      <AppText isCentered>{t(`recovery.help.${isUnsupported ? 'unsupported' : nextStep}`)}</AppText>
      {needsSetup && (
        <Button
          shape="pill"
          label={t('recovery.setUp')}
          onPress={() => navigation.navigate('HealthConnect')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overview: { alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
});
