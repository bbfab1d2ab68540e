import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeviceIcon } from '../../components/DeviceIcon';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { QueryView } from '../../components/QueryView';
import { RowText } from '../../components/RowText';
import { Screen } from '../../components/Screen';
import { useAccountServices } from '../../context/AccountServicesContext';
import { SPACING } from '../../context/theme';
import type { Device } from '../../domain/device';
import { useAction } from '../../hooks/useAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDevices } from '../../hooks/useDevices';
import { useLiveSession } from '../../hooks/useLiveSession';
import type { RootScreenProps } from '../../navigation/types';
import { DeviceNameForm } from './DeviceNameForm';
import { MachineSettings } from './MachineSettings';
import { useDeviceStatus } from './useDeviceStatus';

export function PairedDeviceScreen({
  navigation,
  route,
}: RootScreenProps<'PairedDevice'>): ReactElement {
  const { t } = useTranslation();
  const devicesQuery = useDevices();
  return (
    <Screen title={t('pairedDevices.deviceTitle')} hasBackButton>
      <QueryView query={devicesQuery}>
        {(devices) => {
          const device = devices.find(({ id }) => id === route.params.deviceId);
          if (!device) return <EmptyState icon="bluetooth" title={t('pairedDevices.forgotten')} />;
          return <DeviceDetails device={device} onForgotten={() => navigation.goBack()} />;
        }}
      </QueryView>
    </Screen>
  );
}

interface DeviceDetailsProps {
  device: Device;
  onForgotten: () => void;
}

function DeviceDetails({ device, onForgotten }: DeviceDetailsProps): ReactElement {
  const { t } = useTranslation();
  const showConfirmation = useConfirmation();
  const { connectionManager } = useAccountServices();
  const status = useDeviceStatus(device);
  const isInSession = useLiveSession((live) => live.session.deviceId === device.id);
  const name = device.name || t('connect.unnamedDevice');

  const forgetting = useAction(async () => {
    const isConfirmed = await showConfirmation({
      title: t('pairedDevices.forget.title', { name }),
      message: t('pairedDevices.forget.message'),
      confirmLabel: t('pairedDevices.forget.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await connectionManager.forgetDevice(device.id);
    onForgotten();
  });

  return (
    <>
      <Card accessible style={styles.summary}>
        <DeviceIcon kind={device.kind} size={44} />
        <RowText title={name} subtitle={status} />
      </Card>
      <DeviceNameForm device={device} />
      {device.kind !== 'hrStrap' && <MachineSettings device={device} />}
      <Field
        hint={isInSession ? t('pairedDevices.forget.endWorkoutFirst') : undefined}
        style={styles.forget}
      >
        <Button
          variant="dangerOutline"
          label={t('pairedDevices.forget.button')}
          isDisabled={isInSession}
          onPress={forgetting.mutate}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  forget: { marginTop: SPACING.md },
});
