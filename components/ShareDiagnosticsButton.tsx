import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccountServices } from '../context/AccountServicesContext';
import { useServices } from '../context/ServicesContext';
import { useAction } from '../hooks/useAction';
import { useConnection } from '../hooks/useConnection';
import { AppText } from './AppText';
import { Button } from './Button';

/** Shares the packet log of the last connection. It is hidden until there is one. */
export function ShareDiagnosticsButton(): ReactElement | null {
  const { t } = useTranslation();
  const { fileExchange } = useServices();
  const { connectionManager } = useAccountServices();
  const hasPacketLog = useConnection((state) => state.hasPacketLog);
  const sharing = useAction(() =>
    fileExchange.shareFile({
      name: 'stillmile-diagnostics.jsonl',
      mimeType: 'text/plain',
      content: connectionManager.exportPacketLog(),
    }),
  );

  if (!hasPacketLog) return null;
  return (
    <View>
      <Button
        variant="plain"
        icon="share-outline"
        label={t('connect.diagnostics.share')}
        isLoading={sharing.isPending}
        onPress={sharing.mutate}
      />
      <AppText variant="label" tone="secondaryText" isCentered>
        {t('connect.diagnostics.hint')}
      </AppText>
    </View>
  );
}
