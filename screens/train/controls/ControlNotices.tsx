import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { isDataSpeedUnitUnknown } from '../../../domain/control/availability';
import { useConnection } from '../../../hooks/useConnection';
import { useControlState } from '../../../hooks/useControlState';
import { ConsoleSpeedCard } from './ConsoleSpeedCard';
import { SpeedLimitNotice } from './SpeedLimitNotice';
import { StopWarning } from './StopWarning';

export function ControlNotices(): ReactElement {
  const { t } = useTranslation();
  const machine = useConnection((state) => state.machine);
  const overspeedCause = useControlState((state) => state.overspeedCause);
  // After a tap on the stepper, the notice is below the stepper instead, where the user is looking.
  const isLimitedByTap = useControlState((state) => state.speedLimitCause === 'stepper');
  return (
    <>
      <StopWarning />
      {overspeedCause && (
        <Banner
          tone="danger"
          title={t(`controls.overspeed.${overspeedCause}`)}
          message={t('controls.overspeed.message')}
        />
      )}
      {!isLimitedByTap && <SpeedLimitNotice />}
      {machine && isDataSpeedUnitUnknown(machine) && <ConsoleSpeedCard device={machine.device} />}
    </>
  );
}
