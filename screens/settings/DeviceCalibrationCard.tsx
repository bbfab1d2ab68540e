import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useAccountServices } from '../../context/AccountServicesContext';
import type { Device } from '../../domain/device';
import { useAction } from '../../hooks/useAction';
import { useLiveSession } from '../../hooks/useLiveSession';

/** Shows the result of a treadmill's calibration, and connects the treadmill to repeat it. */
export function DeviceCalibrationCard({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connectionManager } = useAccountServices();
  const sessionDeviceId = useLiveSession((live) => live.session.deviceId);
  const isOtherMachineInUse = sessionDeviceId !== undefined && sessionDeviceId !== device.id;
  const { id, calibrationState, doesInclineChangeSpeed } = device;
  const isCalibrated = calibrationState === 'calibrated';
  const connecting = useAction(() =>
    connectionManager.connectDevice({ id, category: 'machine', isRemembered: true }),
  );

  function openCalibration(): void {
    connecting.mutate(undefined, {
      onSuccess({ type }) {
        if (type === 'machineConnected') navigation.navigate('Calibration');
        else Toast.show({ type: 'error', text1: t('pairedDevices.calibration.connectFailed') });
      },
    });
  }

  return (
    <Card title={t('calibration.title')}>
      <AppText tone={calibrationState === 'revoked' ? 'danger' : 'secondaryText'}>
        {isCalibrated && doesInclineChangeSpeed
          ? t('calibration.done.withoutIncline')
          : t(`pairedDevices.calibration.${calibrationState}`)}
      </AppText>
      {isOtherMachineInUse ? (
        <AppText variant="label">{t('pairedDevices.calibration.endWorkoutFirst')}</AppText>
      ) : (
        <Button
          shape="pill"
          variant={isCalibrated ? 'outline' : 'primary'}
          label={t(calibrationState === 'uncalibrated' ? 'calibration.open' : 'calibration.repeat')}
          isLoading={connecting.isPending}
          onPress={openCalibration}
        />
      )}
    </Card>
  );
}
