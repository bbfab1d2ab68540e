import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { getAutomaticRestriction } from '../../../domain/control/availability';
import { useConnection } from '../../../hooks/useConnection';
import { useControlState } from '../../../hooks/useControlState';
import { useFormatter } from '../../../hooks/useFormatter';

/** Shown while a program has a speed. On an uncalibrated treadmill it opens the calibration. */
export function ProgramSpeedSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { machineController, programRunner } = useAccountServices();
  const hasSpeedTarget = useStore(
    programRunner.store,
    ({ run }) => run?.current?.targets.speedKmh !== undefined,
  );
  const restriction = useConnection(({ machine }) =>
    machine ? getAutomaticRestriction(machine, 'speedKmh') : 'unsupported',
  );
  const isEnabled = useControlState((state) => state.isProgramSpeedEnabled);
  const speedCapKmh = useControlState((state) => state.programSpeedCapKmh);
  if (!hasSpeedTarget || restriction === 'unsupported') return null;

  function getDescription(): string | undefined {
    if (restriction) return t('programs.live.needsCalibration');
    if (!isEnabled || speedCapKmh === undefined) return undefined;
    return t('programs.live.speedCap', { speed: formatter.formatSpeed(speedCapKmh).text });
  }

  function setEnabled(shouldEnable: boolean): void {
    if (restriction) navigation.navigate('Calibration');
    else machineController.setProgramSpeedEnabled(shouldEnable);
  }

  return (
    <Card>
      <SwitchRow
        label={t('programs.live.setSpeed')}
        description={getDescription()}
        value={isEnabled}
        onChange={setEnabled}
      />
    </Card>
  );
}
