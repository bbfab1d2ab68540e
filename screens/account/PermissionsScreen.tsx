import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

interface PermissionRequest {
  name: 'bluetooth' | 'notifications' | 'healthConnect';
  icon: IconName;
  requestPermission: () => Promise<unknown>;
}

function usePermissionRequests(): PermissionRequest[] {
  const { bluetoothAccess, notifications } = useServices();
  const { healthSync } = useAccountServices();
  const hasHealthConnect = useStore(
    healthSync.store,
    (state) => state.access?.availability === 'available',
  );
  const requests: PermissionRequest[] = [
    {
      name: 'bluetooth',
      icon: 'bluetooth',
      requestPermission: () => bluetoothAccess.requestPermission(),
    },
    {
      name: 'notifications',
      icon: 'notifications-outline',
      requestPermission: () => notifications.requestPermission(),
    },
    {
      name: 'healthConnect',
      icon: 'heart-outline',
      requestPermission: () => healthSync.requestPermissions(),
    },
  ];
  return requests.filter(({ name }) => name !== 'healthConnect' || hasHealthConnect);
}

export function PermissionsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { permissionStep } = useAccountServices();
  const requests = usePermissionRequests();
  const [index, setIndex] = useState(0);
  const completion = useAction(() => permissionStep.completeStep());
  const prompt = useAction((shownRequest: PermissionRequest) => shownRequest.requestPermission());
  const request = requests[index];
  if (!request) return null;

  function showNextRequest(): void {
    if (index + 1 < requests.length) setIndex(index + 1);
    else completion.mutate();
  }

  const buttons = (
    <>
      <Button
        label={t(`permissions.${request.name}.allow`)}
        isLoading={prompt.isPending}
        onPress={() => prompt.mutate(request, { onSettled: showNextRequest })}
      />
      <Button
        variant="plain"
        label={t('permissions.skip')}
        isDisabled={prompt.isPending}
        onPress={showNextRequest}
      />
    </>
  );

  return (
    <Screen title={t('permissions.title')} footer={buttons}>
      <ProgressBar
        label={t('permissions.step', { number: index + 1, total: requests.length })}
        fraction={(index + 1) / requests.length}
      />
      <View style={styles.centered}>
        <EmptyState
          icon={request.icon}
          title={t(`permissions.${request.name}.title`)}
          message={t(`permissions.${request.name}.message`)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
