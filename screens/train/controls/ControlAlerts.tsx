import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

import { useAccountServices } from '../../../context/AccountServicesContext';
import { useServices } from '../../../context/ServicesContext';
import type { ControlAlert } from '../../../services/control/types';

const TOAST_DURATIONS_MS: Record<ControlAlert, number> = {
  commandRejected: 4000,
  speedUnavailable: 4000,
  overspeed: 8000,
  stopUnconfirmed: 15_000,
};

/** Is mounted above every screen, because the warning about a stop has to outlast the session. */
export function ControlAlerts(): null {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { machineController } = useAccountServices();

  useEffect(
    () =>
      machineController.alerts.subscribe((alert) => {
        const visibilityTime = TOAST_DURATIONS_MS[alert];
        Toast.show({ type: 'error', text1: t(`controls.alerts.${alert}`), visibilityTime });
        haptics.playHaptic('warning');
      }),
    [haptics, machineController, t],
  );
  return null;
}
