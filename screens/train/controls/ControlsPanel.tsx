import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SPACING } from '../../../context/theme';
import { getMainRestriction } from '../../../domain/control/availability';
import { useConnection } from '../../../hooks/useConnection';
import { ProgramSpeedSwitch } from '../programs/ProgramSpeedSwitch';
import { groupStepperSettings } from './groupStepperSettings';
import { SettingStepper } from './SettingStepper';
import { ZoneHoldCard } from './ZoneHoldCard';

/** The controls that scroll: those that are set once, and the steppers that are not in the dock. */
export function ControlsPanel(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const machine = useConnection((state) => state.machine);
  if (machine === undefined) return null;

  const { panelSettings } = groupStepperSettings(machine);
  const restriction = getMainRestriction(machine);
  return (
    <>
      {panelSettings.length > 0 && (
        <View style={styles.row}>
          {panelSettings.map((setting) => (
            <SettingStepper key={setting} machine={machine} setting={setting} />
          ))}
        </View>
      )}
      {restriction && (
        <AppText variant="label" tone="secondaryText" isCentered style={styles.restriction}>
          {t(`controls.restrictions.${restriction}`)}
        </AppText>
      )}
      {restriction === 'overspeed' && (
        <Button
          variant="outline"
          icon="speedometer-outline"
          label={t('calibration.open')}
          onPress={() => navigation.navigate('Calibration')}
        />
      )}
      <ProgramSpeedSwitch />
      <ZoneHoldCard machine={machine} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  restriction: { padding: SPACING.sm },
});
