import type { ReactElement } from 'react';

import type { AdapterState, ScanFailure } from '../../bluetooth/BleTransport';
import { type Choice, ChoiceGroup } from '../../components/ChoiceGroup';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import type { SimulatedDevices } from '../createSimulatedDevices';
import type { StandIns } from '../createStandIns';
import type { PermissionState } from '../fakes/FakeBluetoothAccess';

const ADAPTER_CHOICES: Choice<AdapterState>[] = [
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
  { value: 'unsupported', label: 'Unsupported' },
];
const PERMISSION_CHOICES: Choice<PermissionState>[] = [
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'undetermined', label: 'Not asked' },
];
const SCAN_CHOICES: Choice<ScanFailure | undefined>[] = [
  { value: undefined, label: 'Works' },
  { value: 'failed', label: 'Fails' },
  { value: 'locationOff', label: 'Location off' },
];

interface DevicesTabProps {
  standIns: StandIns;
  devices: SimulatedDevices;
  onChange: () => void;
}

export function DevicesTab({ standIns, devices, onChange }: DevicesTabProps): ReactElement {
  const { bleTransport, bluetoothAccess } = standIns;
  return (
    <>
      <ChoiceGroup
        label="Adapter"
        isLabelVisible
        choices={ADAPTER_CHOICES}
        value={bleTransport.adapterState}
        onChange={(state) => {
          bleTransport.setAdapterState(state);
          onChange();
        }}
      />
      <ChoiceGroup
        label="Permission"
        isLabelVisible
        choices={PERMISSION_CHOICES}
        value={bluetoothAccess.permissionState}
        onChange={(permissionState) => {
          Object.assign(bluetoothAccess, { permissionState });
          onChange();
        }}
      />
      <ChoiceGroup
        label="Scan"
        isLabelVisible
        choices={SCAN_CHOICES}
        value={bleTransport.scanFailure}
        onChange={(scanFailure) => {
          Object.assign(bleTransport, { scanFailure });
          onChange();
        }}
      />
      <Section title="In range">
        {Object.entries(devices).map(([description, device]) => (
          <SwitchRow
            key={device.id}
            label={description}
            description={device.advertisement.name}
            value={device.isPoweredOn}
            onChange={(isInRange) => {
              if (isInRange) device.powerOn();
              else device.powerOff();
              onChange();
            }}
          />
        ))}
      </Section>
    </>
  );
}
