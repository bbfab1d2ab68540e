import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { useServices } from '../../../context/ServicesContext';
import { CONTENT_COLUMN, SPACING } from '../../../context/theme';
import { useAction } from '../../../hooks/useAction';
import { useConnection } from '../../../hooks/useConnection';
import { useControlState } from '../../../hooks/useControlState';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { OverspeedWarning } from '../controls/OverspeedWarning';
import { StopWarning } from '../controls/StopWarning';

const BANNER_STYLES = {
  bluetoothOff: { icon: 'bluetooth', tone: 'danger' },
  reconnecting: { icon: 'sync', tone: 'neutral' },
  movingWhilePaused: { icon: 'pause-circle', tone: 'danger' },
  storageFull: { icon: 'alert-circle', tone: 'danger' },
} as const;

type SessionProblem = keyof typeof BANNER_STYLES;

export function LiveBanner(): ReactElement | null {
  const banner = useMostUrgentBanner();
  return banner ? <View style={styles.container}>{banner}</View> : null;
}

/** A small screen has no room for two banners. */
function useMostUrgentBanner(): ReactElement | undefined {
  const isStopUnconfirmed = useControlState((state) => state.isStopUnconfirmed);
  const hasOverspeed = useControlState((state) => state.overspeedCause !== undefined);
  const problem = useSessionProblem();

  if (isStopUnconfirmed) return <StopWarning />;
  if (problem) return <ProblemBanner problem={problem} />;
  return hasOverspeed ? <OverspeedWarning /> : undefined;
}

function ProblemBanner({ problem }: { problem: SessionProblem }): ReactElement {
  const { t } = useTranslation();
  const { bluetoothAccess } = useServices();
  const adapterRequest = useAction(() => bluetoothAccess.requestEnableAdapter());
  return (
    <Banner
      {...BANNER_STYLES[problem]}
      title={t(`live.banners.${problem}.title`)}
      message={t(`live.banners.${problem}.message`)}
      action={
        problem === 'bluetoothOff'
          ? { label: t('connect.scan.bluetoothOff.action'), onPress: adapterRequest.mutate }
          : undefined
      }
    />
  );
}

function useSessionProblem(): SessionProblem | undefined {
  const isBluetoothOff = useConnection((state) => state.isBluetoothOff);
  // A paused session stays paused while its link is down, so its state does not show the loss.
  const isLinkDown = useConnection((state) => state.machine?.status === 'reconnecting');
  const isReconnecting = useLiveSession((live) => live.session.state === 'reconnecting');
  const isMovingWhilePaused = useLiveSession((live) => live.isMovingWhilePaused);
  const isStorageFailing = useLiveSession((live) => live.isStorageFailing);

  if (isLinkDown || isReconnecting) return isBluetoothOff ? 'bluetoothOff' : 'reconnecting';
  if (isMovingWhilePaused) return 'movingWhilePaused';
  return isStorageFailing ? 'storageFull' : undefined;
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, paddingBottom: SPACING.md },
});
