import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { SPACING } from '../../../context/theme';
import { getManualRestriction } from '../../../domain/control/availability';
import { useConnection } from '../../../hooks/useConnection';
import { groupStepperSettings } from './groupStepperSettings';
import { SettingStepper } from './SettingStepper';

/** One row of steppers. A setting that awaits its first calibration has a link to it instead. */
export function StepperDock(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const machine = useConnection((state) => state.machine);
  if (machine === undefined) return null;

  const { dockSettings } = groupStepperSettings(machine);
  if (dockSettings.length === 0) return null;

  return (
    <View role="group" aria-label={t('controls.title')} style={styles.row}>
      {dockSettings.map((setting) =>
        getManualRestriction(machine, setting) === 'calibrationRequired' ? (
          <Button
            key={setting}
            variant="outline"
            shape="tile"
            icon="speedometer-outline"
            label={t('calibration.open')}
            onPress={() => navigation.navigate('Calibration')}
            style={styles.button}
          />
        ) : (
          <SettingStepper key={setting} machine={machine} setting={setting} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
