import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/Sheet';
import { useConnection } from '../../../hooks/useConnection';
import { DeviceRow } from './DeviceRow';
import { canConnect, ScanStatusView } from './ScanStatusView';
import { useConnectAttempt } from './useConnectAttempt';
import { useDeviceScan } from './useDeviceScan';

interface StrapSheetProps {
  onClose: () => void;
  /** Shown above the list. */
  children?: ReactNode;
}

/** Connects a strap without leaving the current screen. */
export function StrapSheet({ onClose, children }: StrapSheetProps): ReactElement {
  const { t } = useTranslation();
  const { status, devices } = useDeviceScan();
  const isStrapConnected = useConnection((state) => state.strap?.status === 'connected');
  const attempt = useConnectAttempt((result) => {
    if (result.type === 'strapConnected') onClose();
  });

  const straps = devices.filter(({ category }) => category === 'strap');
  // The scan times out when it finds no machine, whether or not it has found a strap.
  const isScanComplete =
    status === 'timedOut' &&
    (isStrapConnected || straps.some(({ rssiDbm }) => rssiDbm !== undefined));

  return (
    <Sheet title={t('deviceKinds.hrStrap')} onClose={onClose}>
      {children}
      {!isScanComplete && <ScanStatusView status={status} target="strap" />}
      {canConnect(status) &&
        straps.map((device) => (
          <DeviceRow
            key={device.id}
            device={device}
            attempt={attempt}
            onPress={() => attempt.connectDevice({ device })}
          />
        ))}
    </Sheet>
  );
}
