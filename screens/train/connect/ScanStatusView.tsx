import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { RowText } from '../../../components/RowText';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { useServices } from '../../../context/ServicesContext';
import { SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useAction } from '../../../hooks/useAction';
import type { ScanStatus } from '../../../services/devices/types';

interface ScanStatusViewProps {
  status: ScanStatus;
  target: 'machine' | 'strap';
}

const PROBLEM_ICONS: Record<Exclude<ScanStatus, 'idle' | 'scanning'>, IconName> = {
  timedOut: 'search',
  bluetoothOff: 'bluetooth',
  permissionDenied: 'lock-closed-outline',
  locationOff: 'location-outline',
  unsupported: 'bluetooth',
  failed: 'alert-circle-outline',
};

/** True when a tap on a listed device can connect it. A connection needs no running scan. */
export function canConnect(status: ScanStatus): boolean {
  return status !== 'bluetoothOff' && status !== 'permissionDenied' && status !== 'unsupported';
}

/** Shows that the scan is running, or why it is not and how to fix that. */
export function ScanStatusView({ status, target }: ScanStatusViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bluetoothAccess } = useServices();
  const { deviceScanner } = useAccountServices();
  const resolution = useAction(() => {
    if (status === 'bluetoothOff') return bluetoothAccess.requestEnableAdapter();
    if (status === 'permissionDenied') return bluetoothAccess.openAppSettings();
    if (status === 'locationOff') return bluetoothAccess.openLocationSettings();
    return deviceScanner.startScan();
  });

  if (status === 'idle' || status === 'scanning') {
    return (
      <View accessible role="status" style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.text} style={styles.indicator} />
        <RowText
          title={t(`connect.searching.${target}.title`)}
          subtitle={t(`connect.searching.${target}.message`)}
        />
      </View>
    );
  }

  const problem = status === 'timedOut' && target === 'strap' ? 'noStraps' : status;
  return (
    <EmptyState
      icon={PROBLEM_ICONS[status]}
      title={t(`connect.scan.${problem}.title`)}
      message={t(`connect.scan.${problem}.message`)}
      action={{ label: t(`connect.scan.${problem}.action`), onPress: resolution.mutate }}
    />
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  // The width of a device icon, so that the text lines up with the rows below.
  indicator: { width: 32 },
});
