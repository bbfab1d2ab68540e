import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { ShareDiagnosticsButton } from '../../../components/ShareDiagnosticsButton';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { useAction } from '../../../hooks/useAction';
import { useConfirmation } from '../../../hooks/useConfirmation';
import type { TabScreenProps, TrainStackParamList } from '../../../navigation/types';
import type { DiscoveredDevice } from '../../../services/devices/types';
import { DeviceRow } from './DeviceRow';
import { MachineKindSheet } from './MachineKindSheet';
import { canConnect, ScanStatusView } from './ScanStatusView';
import { useConnectAttempt } from './useConnectAttempt';
import { useDeviceScan } from './useDeviceScan';

const DEVICE_GROUPS = ['remembered', 'nearby', 'other'] as const;
type DeviceGroup = (typeof DEVICE_GROUPS)[number];

export function ConnectMachineScreen({
  navigation,
  route,
}: TabScreenProps<TrainStackParamList, 'ConnectMachine'>): ReactElement {
  const { t } = useTranslation();
  const showConfirmation = useConfirmation();
  const { connectionManager, recorder, workoutControls } = useAccountServices();
  const { status, devices } = useDeviceScan();
  const attempt = useConnectAttempt((result) => {
    if (result.type !== 'machineConnected') return;
    const isScreenInStack = navigation.getState().routes.some(({ name }) => name === route.name);
    if (navigation.isFocused()) {
      navigation.navigate('ModePicker', route.params);
    } else if (!isScreenInStack && !recorder.store.getState().live) {
      // The user went back during the attempt, and an unused connection locks out other apps.
      void connectionManager.disconnectMachine();
    }
  });

  const selection = useAction(async (device: DiscoveredDevice) => {
    const { live } = recorder.store.getState();
    if (live?.session.deviceId === device.id) {
      navigation.navigate('LiveSession');
      return;
    }
    if (live && device.category !== 'strap') {
      const isConfirmed = await showConfirmation({
        title: t('connect.endOpenWorkout.title'),
        message: t('connect.endOpenWorkout.message'),
        confirmLabel: t('connect.endOpenWorkout.confirm'),
      });
      if (!isConfirmed) return;
      await workoutControls.endWorkout();
    }
    attempt.connectDevice({ device });
  });

  function renderGroup(group: DeviceGroup): ReactElement | null {
    const groupDevices = devices.filter((device) => getDeviceGroup(device) === group);
    if (groupDevices.length === 0) return null;
    return (
      <Section key={group} title={t(`connect.groups.${group}`)}>
        {group === 'other' && (
          <AppText variant="label" tone="secondaryText">
            {t('connect.otherHint')}
          </AppText>
        )}
        {groupDevices.map((device) => (
          <DeviceRow
            key={device.id}
            device={device}
            attempt={attempt}
            onPress={() => selection.mutate(device)}
          />
        ))}
      </Section>
    );
  }

  const deviceWithoutKind =
    attempt.result?.type === 'kindRequired' ? attempt.request?.device : undefined;
  return (
    <Screen title={t('connect.title')} hasBackButton>
      <ScanStatusView status={status} target="machine" />
      {canConnect(status) && DEVICE_GROUPS.map(renderGroup)}
      <ShareDiagnosticsButton />
      {deviceWithoutKind && (
        <MachineKindSheet
          onSelect={(machineKind) =>
            attempt.connectDevice({ device: deviceWithoutKind, machineKind })
          }
          onClose={attempt.clearAttempt}
        />
      )}
    </Screen>
  );
}

function getDeviceGroup({ isRemembered, category }: DiscoveredDevice): DeviceGroup {
  if (isRemembered) return 'remembered';
  return category === 'other' ? 'other' : 'nearby';
}
