import type { TFunction } from 'i18next';

import type { ConnectedStrap } from '../../../services/devices/types';
import { joinDetails } from '../joinDetails';

/** Returns a text such as "Connected · Battery 80 %". */
export function describeLink(
  t: TFunction,
  { status, batteryPct }: Pick<ConnectedStrap, 'status' | 'batteryPct'>,
): string {
  return joinDetails([
    t(`connect.status.${status}`),
    batteryPct !== undefined && t('connect.status.battery', { batteryPct }),
  ]);
}
