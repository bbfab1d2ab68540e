import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../../../context/AccountServicesContext';
import { useServices } from '../../../context/ServicesContext';
import { getManualRestriction, getSettingRanges } from '../../../domain/control/availability';
import type { Direction } from '../../../domain/control/settings';
import { stepValue } from '../../../domain/control/valueRange';
import type { MachineSetting } from '../../../domain/machine';
import { useControlState } from '../../../hooks/useControlState';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ConnectedMachine } from '../../../services/devices/types';
import { StepperTile } from './StepperTile';

interface SettingStepperProps {
  machine: ConnectedMachine;
  setting: MachineSetting;
}

export function SettingStepper({ machine, setting }: SettingStepperProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { haptics } = useServices();
  const { machineController } = useAccountServices();
  const value = useControlState((state) => state.settingValues[setting]);
  const isAwaitingBelt = useControlState((state) =>
    setting === 'speedKmh' ? !state.isBeltMoving : state.countdownS !== undefined,
  );
  const range = getSettingRanges(machine)[setting];
  const isEnabled =
    machine.status === 'connected' && !isAwaitingBelt && !getManualRestriction(machine, setting);

  function canStep(direction: Direction): boolean {
    if (!isEnabled || range === undefined) return false;
    return value === undefined || stepValue(setting, value, direction, range) !== undefined;
  }

  function stepSetting(direction: Direction): void {
    haptics.playHaptic('selection');
    machineController.stepSetting(setting, direction);
  }

  return (
    <StepperTile
      label={t(setting === 'powerW' ? 'controls.targetPower' : `metrics.${setting}`)}
      quantity={formatter.formatMetric(setting, value, machine.machineKind)}
      canDecrease={canStep(-1)}
      canIncrease={canStep(1)}
      onStep={stepSetting}
    />
  );
}
