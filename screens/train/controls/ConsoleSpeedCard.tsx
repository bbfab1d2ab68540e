import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../context/theme';
import { isDataSpeedUnitUnknown } from '../../../domain/control/availability';
import { getRawSpeed } from '../../../domain/control/calibration';
import type { Device } from '../../../domain/device';
import { useConnection } from '../../../hooks/useConnection';
import { useUpdateDevice } from '../../../hooks/useDevices';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { ConsoleSpeedAnswers } from './ConsoleSpeedAnswers';

/** Determines the unit in which the machine reports its speed. It appears once there is a speed. */
export function ConsoleSpeedCard(): ReactElement | null {
  const machine = useConnection((state) => state.machine);
  if (machine === undefined || !isDataSpeedUnitUnknown(machine)) return null;
  return <SpeedQuestion device={machine.device} />;
}

function SpeedQuestion({ device }: { device: Device }): ReactElement | null {
  const { t } = useTranslation();
  const updateDevice = useUpdateDevice(device.id);
  const speedKmh = useLiveSession((live) => live.metrics.speedKmh) ?? 0;
  if (speedKmh === 0) return null;

  return (
    <Card style={styles.card}>
      <AppText variant="label" role="heading" isCentered>
        {t('controls.consoleSpeed.question')}
      </AppText>
      <ConsoleSpeedAnswers
        rawSpeed={getRawSpeed(speedKmh, device.dataSpeedUnit)}
        onAnswer={(dataSpeedUnit = device.dataSpeedUnit) =>
          updateDevice({ dataSpeedUnit, isDataSpeedUnitConfirmed: true })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, gap: SPACING.sm },
});
