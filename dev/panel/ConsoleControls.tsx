import type { ReactElement } from 'react';

import { Stepper } from '../../components/Stepper';
import { MACHINE_PROFILES } from '../../test/simulator/machineProfiles';
import type { SimulatedMachine } from '../../test/simulator/SimulatedMachine';
import { clampNumber } from '../../utils/numbers';
import { ButtonGroup } from './ButtonGroup';

const CONSOLE_KEYS = [
  { setting: 'speedKmh', label: 'Console speed (km/h)' },
  { setting: 'inclinePct', label: 'Console incline (%)' },
  { setting: 'resistance', label: 'Console resistance' },
] as const;

interface ConsoleControlsProps {
  machine: SimulatedMachine;
  onChange: () => void;
}

export function ConsoleControls({ machine, onChange }: ConsoleControlsProps): ReactElement {
  return (
    <>
      <ButtonGroup
        label="Console"
        buttons={{
          Start: () => machine.pressStart(),
          Pause: () => machine.pressPause(),
          Stop: () => machine.pressStop(),
          'Pull safety key': () => {
            machine.removeSafetyKey();
            machine.insertSafetyKey();
          },
          'Revoke control': () => machine.revokeControl(),
        }}
      />
      {CONSOLE_KEYS.map(({ setting, label }) => {
        const range = MACHINE_PROFILES[machine.kind].ranges[setting];
        if (!range) return null;
        const target = machine.getTarget(setting);
        return (
          <Stepper
            key={setting}
            label={label}
            valueText={target.toFixed(1)}
            canDecrease={machine.isRunning && target > range.min}
            canIncrease={machine.isRunning && target < range.max}
            onStep={(direction) => {
              machine.setConsoleTarget(
                setting,
                clampNumber(target + direction, range.min, range.max),
              );
              onChange();
            }}
          />
        );
      })}
    </>
  );
}
