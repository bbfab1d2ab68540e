import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../context/theme';
import { getMainRestriction, listStepperSettings } from '../../../domain/control/availability';
import { useConnection } from '../../../hooks/useConnection';
import { ProgramSpeedSwitch } from '../programs/ProgramSpeedSwitch';
import { SettingStepper } from './SettingStepper';
import { ZoneHoldCard } from './ZoneHoldCard';

export function ControlsPanel(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const machine = useConnection((state) => state.machine);
  if (machine === undefined) return null;

  const restriction = getMainRestriction(machine);
  const needsCalibration = restriction === 'calibrationRequired' || restriction === 'overspeed';
  return (
    <>
      <Card role="group" aria-label={t('controls.title')} style={styles.card}>
        <ProgramSpeedSwitch />
        {listStepperSettings(machine).map((setting) => (
          <SettingStepper key={setting} machine={machine} setting={setting} />
        ))}
        {restriction && (
          <AppText variant="label" tone="secondaryText" isCentered>
            {t(`controls.restrictions.${restriction}`)}
          </AppText>
        )}
        {needsCalibration && (
          <Button
            variant="outline"
            shape="pill"
            icon="speedometer-outline"
            label={t('calibration.open')}
            onPress={() => navigation.navigate('Calibration')}
          />
        )}
      </Card>
      <ZoneHoldCard machine={machine} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});
