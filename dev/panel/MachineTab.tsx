import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { SwitchRow } from '../../components/SwitchRow';
import { SimulatedEquipment } from '../../test/simulator/SimulatedEquipment';
import { SimulatedMachine } from '../../test/simulator/SimulatedMachine';
import type { Clock } from '../../utils/clock';
import type { SimulatedDevices } from '../createSimulatedDevices';
import { ButtonGroup } from './ButtonGroup';
import { ConsoleControls } from './ConsoleControls';
import { EffortControls } from './EffortControls';

interface MachineTabProps {
  clock: Clock;
  devices: SimulatedDevices;
  onChange: () => void;
}

export function MachineTab({ clock, devices, onChange }: MachineTabProps): ReactElement {
  const equipment = Object.values(devices)
    .filter((device) => device instanceof SimulatedEquipment)
    .find((device) => device.isConnected);
  if (!equipment) {
    return (
      <AppText tone="secondaryText">No machine is connected. Connect one under Train.</AppText>
    );
  }

  const machine = equipment instanceof SimulatedMachine ? equipment : undefined;
  const { speedKmh, cadence, powerW } = equipment.getMetrics();
  const leaveRange = (durationS: number): void => {
    equipment.powerOff();
    clock.setTimeout(() => equipment.powerOn(), durationS * 1000);
  };
  const setEffort = (effort: number): void => {
    equipment.setEffort(effort);
    onChange();
  };

  return (
    <>
      <AppText variant="strong">
        {equipment.advertisement.name}: {speedKmh.toFixed(1)} km/h, {cadence.toFixed(0)}/min,{' '}
        {powerW.toFixed(0)} W
      </AppText>
      {machine?.kind !== 'treadmill' && (
        <EffortControls effort={equipment.getEffort()} onChange={setEffort} />
      )}
      {machine && <ConsoleControls machine={machine} onChange={onChange} />}
      <ButtonGroup
        label="Faults"
        buttons={{
          'Drop link': () => equipment.dropLink(),
          'Reset counters': () => equipment.resetCounters(),
          'No link for 15 s': () => leaveRange(15),
          'No link for 90 s': () => leaveRange(90),
        }}
      />
      <SwitchRow
        label="Send no data"
        value={equipment.isSilent}
        onChange={(isSilent) => {
          equipment.isSilent = isSilent;
          onChange();
        }}
      />
      {machine && (
        <SwitchRow
          label="Refuse commands"
          value={machine.behavior.refusesCommands}
          onChange={(refusesCommands) => {
            machine.behavior.refusesCommands = refusesCommands;
            onChange();
          }}
        />
      )}
    </>
  );
}
