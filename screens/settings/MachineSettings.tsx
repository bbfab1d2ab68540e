import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Field } from '../../components/Field';
import { canCalibrate } from '../../domain/control/availability';
import { SPEED_UNITS } from '../../domain/control/settings';
import { type Device, RESISTANCE_FORMATS } from '../../domain/device';
import { MACHINE_KINDS } from '../../domain/machine';
import { useConnection } from '../../hooks/useConnection';
import { useUpdateDevice } from '../../hooks/useDevices';
import { useLiveSession } from '../../hooks/useLiveSession';
import { DeviceCalibrationCard } from './DeviceCalibrationCard';

/** The corrections for a machine that is mislabelled or departs from the standard. */
export function MachineSettings({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const updateDevice = useUpdateDevice(device.id);
  const isInSession = useLiveSession((live) => live.session.deviceId === device.id);
  const isTreadmill = device.kind === 'treadmill' && device.protocol === 'ftms';
  // Only a connection shows which commands a machine accepts.
  const hasBeltControl = useConnection(({ machine }) =>
    machine?.device.id === device.id
      ? canCalibrate(machine)
      : isTreadmill && device.supportsControl,
  );
  const canReportMph = isTreadmill || device.protocol === 'mcf' || device.isDataSpeedUnitConfirmed;
  const unitChoices = SPEED_UNITS.map((value) => ({ value, label: t(`units.${value}`) }));

  return (
    <>
      <Field hint={isInSession ? t('pairedDevices.kindHint') : undefined}>
        <ChoiceGroup
          label={t('pairedDevices.kind')}
          isLabelVisible
          choices={MACHINE_KINDS.map((value) => ({ value, label: t(`deviceKinds.${value}`) }))}
          value={device.kind}
          onChange={(kind) => updateDevice({ kind, isKindConfirmed: true })}
        />
      </Field>
      {hasBeltControl && <DeviceCalibrationCard device={device} />}
      {canReportMph && (
        <Field hint={t('pairedDevices.dataUnitHint')}>
          <ChoiceGroup
            label={t('pairedDevices.dataUnit')}
            isLabelVisible
            choices={unitChoices}
            value={device.dataSpeedUnit}
            onChange={(dataSpeedUnit) =>
              updateDevice({ dataSpeedUnit, isDataSpeedUnitConfirmed: true })
            }
          />
        </Field>
      )}
      {hasBeltControl && (
        <Field hint={t('pairedDevices.commandUnitHint')}>
          <ChoiceGroup
            label={t('pairedDevices.commandUnit')}
            isLabelVisible
            choices={unitChoices}
            value={device.commandSpeedUnit}
            onChange={(commandSpeedUnit) => updateDevice({ commandSpeedUnit })}
          />
        </Field>
      )}
      {device.supportsControl && !isTreadmill && (
        <Field hint={t('pairedDevices.resistanceFormatHint')}>
          <ChoiceGroup
            label={t('pairedDevices.resistanceFormat')}
            isLabelVisible
            choices={RESISTANCE_FORMATS.map((value) => ({
              value,
              label: t(`pairedDevices.resistanceFormats.${value}`),
            }))}
            value={device.resistanceFormat}
            onChange={(resistanceFormat) => updateDevice({ resistanceFormat })}
          />
        </Field>
      )}
    </>
  );
}
