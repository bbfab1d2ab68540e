import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '../../../components/Banner';
import { DeviceIcon } from '../../../components/DeviceIcon';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../context/ThemeContext';
import { useConnection } from '../../../hooks/useConnection';
import type { DiscoveredDevice } from '../../../services/devices/types';
import { joinDetails } from '../joinDetails';
import { describeLink } from './describeLink';
import { getSignalLevel, SignalBars } from './SignalBars';
import type { ConnectAttempt } from './useConnectAttempt';

interface DeviceRowProps {
  device: DiscoveredDevice;
  attempt: ConnectAttempt;
  onPress: () => void;
}

/** A device with its signal or connection state, and below it the failure of its last attempt. */
export function DeviceRow({ device, attempt, onPress }: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const link = useConnection(({ machine, strap }) =>
    [machine, strap].find((entry) => entry?.device.id === device.id),
  );

  const isAttempted = attempt.request?.device.id === device.id;
  const isConnecting = isAttempted && attempt.isPending;
  const failureReason =
    isAttempted && attempt.result?.type === 'failed' ? attempt.result.reason : undefined;
  const signalLevel = device.rssiDbm === undefined ? undefined : getSignalLevel(device.rssiDbm);
  const kind = link?.device.kind ?? device.kind;
  const name = device.name ?? t('connect.unnamedDevice');

  function describeState(): string {
    if (isConnecting) return t('connect.status.connecting');
    if (link) return describeLink(t, link);
    return joinDetails([
      kind && t(`deviceKinds.${kind}`),
      device.isRemembered && !signalLevel && t('connect.status.notFound'),
    ]);
  }

  function renderIndicator(): ReactNode {
    if (isConnecting) return <ActivityIndicator aria-hidden color={colors.text} />;
    if (link?.status === 'connected') return <Icon name="checkmark-circle" />;
    return signalLevel && <SignalBars level={signalLevel} />;
  }

  const state = describeState();
  return (
    <>
      <ListRow
        aria-label={joinDetails(
          [name, state, signalLevel && t(`connect.signal.${signalLevel}`)],
          ', ',
        )}
        aria-busy={isConnecting}
        title={name}
        subtitle={state || undefined}
        leading={kind ? <DeviceIcon kind={kind} /> : <Icon name="bluetooth" size={32} />}
        trailing={renderIndicator()}
        isDisabled={attempt.isPending && !isAttempted}
        onPress={onPress}
      />
      {failureReason && (
        <Banner
          tone="danger"
          title={t(`connect.failure.${failureReason}.title`)}
          message={t(`connect.failure.${failureReason}.message`)}
          action={{ label: t('common.retry'), onPress }}
        />
      )}
    </>
  );
}
