import { useTranslation } from 'react-i18next';

import type { Device } from '../../domain/device';
import { useConnection } from '../../hooks/useConnection';
import { useFormatter } from '../../hooks/useFormatter';
import { getLocalDate } from '../../utils/dates';

/** Describes the link to `device` with a strap's battery level, or its last connection. */
export function useDeviceStatus({ id, lastConnectedAtMs }: Device): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const status = useConnection(
    ({ machine, strap }) => [machine, strap].find((link) => link?.device.id === id)?.status,
  );
  const batteryPct = useConnection(({ strap }) =>
    strap?.device.id === id ? strap.batteryPct : undefined,
  );

  if (status === undefined) {
    return t('pairedDevices.lastUsed', {
      date: formatter.formatDate(getLocalDate(lastConnectedAtMs)),
    });
  }
  if (status === 'connected' && batteryPct !== undefined) {
    return t('pairedDevices.connectedWithBattery', { batteryPct });
  }
  return t(`connect.status.${status}`);
}
