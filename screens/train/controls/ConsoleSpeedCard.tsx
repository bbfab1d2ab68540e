import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { getRawSpeed } from '../../../domain/control/calibration';
import type { Device } from '../../../domain/device';
import { useUpdateDevice } from '../../../hooks/useDevices';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { ConsoleSpeedAnswers } from './ConsoleSpeedAnswers';

/** Determines the unit in which `device` reports its speed. It appears once there is a speed. */
export function ConsoleSpeedCard({ device }: { device: Device }): ReactElement | null {
  const { t } = useTranslation();
  const updateDevice = useUpdateDevice(device.id);
  const speedKmh = useLiveSession((live) => live.metrics.speedKmh) ?? 0;
  if (speedKmh === 0) return null;

  return (
    <Card>
      <AppText variant="strong" role="heading" isCentered>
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
