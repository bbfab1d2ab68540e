import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceIcon } from '../../components/DeviceIcon';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ShareDiagnosticsButton } from '../../components/ShareDiagnosticsButton';
import type { Device } from '../../domain/device';
import { useDevices } from '../../hooks/useDevices';
import type { RootScreenProps } from '../../navigation/types';
import { useDeviceStatus } from './useDeviceStatus';

export function PairedDevicesScreen({
  navigation,
}: RootScreenProps<'PairedDevices'>): ReactElement {
  const { t } = useTranslation();
  const devicesQuery = useDevices();

  function openConnectMachine(): void {
    navigation.popTo('Tabs', {
      screen: 'TrainTab',
      params: { screen: 'ConnectMachine', initial: false },
    });
  }

  return (
    <Screen title={t('settings.links.PairedDevices')} hasBackButton>
      <QueryView query={devicesQuery}>
        {(devices) =>
          devices.length === 0 ? (
            <EmptyState
              icon="bluetooth"
              title={t('pairedDevices.empty.title')}
              message={t('pairedDevices.empty.message')}
              action={{ label: t('pairedDevices.empty.action'), onPress: openConnectMachine }}
            />
          ) : (
            devices.map((device) => <PairedDeviceRow key={device.id} device={device} />)
          )
        }
      </QueryView>
      <ShareDiagnosticsButton />
    </Screen>
  );
}

function PairedDeviceRow({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useDeviceStatus(device);
  return (
    <ListRow
      title={device.name || t('connect.unnamedDevice')}
      subtitle={t('pairedDevices.subtitle', { kind: t(`deviceKinds.${device.kind}`), status })}
      leading={<DeviceIcon kind={device.kind} />}
      onPress={() => navigation.navigate('PairedDevice', { deviceId: device.id })}
    />
  );
}
