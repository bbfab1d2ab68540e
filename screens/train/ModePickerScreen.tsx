import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeviceIcon } from '../../components/DeviceIcon';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAccountServices } from '../../context/AccountServicesContext';
import { SIZE, SPACING } from '../../context/theme';
import { TRACKING_MODES, type TrackingMode } from '../../domain/session/types';
import { useConnection } from '../../hooks/useConnection';
import type { TabScreenProps, TrainStackParamList } from '../../navigation/types';
import { StrapRow } from './connect/StrapRow';
import { joinDetails } from './joinDetails';
import { ModeCard } from './ModeCard';
import { ProgramSelector } from './programs/ProgramSelector';

export function ModePickerScreen({
  navigation,
  route,
}: TabScreenProps<TrainStackParamList, 'ModePicker'>): ReactElement {
  const { t } = useTranslation();
  const { connectionManager, recorder } = useAccountServices();
  const machine = useConnection((state) => state.machine);
  const [selectedMode, setSelectedMode] = useState<TrackingMode>('dashboard');
  const [programId, setProgramId] = useState(route.params?.programId);

  // A machine accepts one connection, so an unused one would lock out every other app.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!recorder.store.getState().live) void connectionManager.disconnectMachine();
      }),
    [navigation, recorder, connectionManager],
  );

  function startSession(): void {
    recorder.startSession({ mode: selectedMode, programId });
    navigation.reset({ routes: [{ name: 'Train' }] });
    navigation.navigate('LiveSession');
  }

  if (!machine) {
    return (
      <Screen title={t('modePicker.title')} hasBackButton>
        <EmptyState
          icon="bluetooth"
          title={t('modePicker.disconnectedTitle')}
          message={t('modePicker.disconnectedMessage')}
          action={{
            label: t('modePicker.reconnect'),
            onPress: () => navigation.popTo('ConnectMachine', { programId }),
          }}
        />
      </Screen>
    );
  }

  // A program that was chosen on Programs comes first, so that a small screen shows it.
  const isProgramPreselected = route.params?.programId !== undefined;
  const programSelector = (
    <ProgramSelector
      machineKind={machine.machineKind}
      programId={programId}
      onChange={setProgramId}
    />
  );

  return (
    <Screen
      title={t('modePicker.title')}
      hasBackButton
      footer={<Button icon="play" label={t('modePicker.start')} onPress={startSession} />}
    >
      <View style={styles.machine}>
        <DeviceIcon kind={machine.machineKind} size={SIZE.icon} />
        <AppText variant="label" style={styles.machineName}>
          {joinDetails([
            machine.device.name || t(`deviceKinds.${machine.machineKind}`),
            t('connect.status.connected'),
          ])}
        </AppText>
      </View>
      {isProgramPreselected && programSelector}
      <View role="radiogroup" aria-label={t('modes.label')} style={styles.modes}>
        {TRACKING_MODES.map((mode) => (
          <ModeCard
            key={mode}
            mode={mode}
            isSelected={mode === selectedMode}
            onPress={() => setSelectedMode(mode)}
          />
        ))}
        <AppText variant="label" tone="secondaryText" isCentered>
          {t('modePicker.switchHint')}
        </AppText>
      </View>
      <StrapRow />
      {!isProgramPreselected && programSelector}
    </Screen>
  );
}

const styles = StyleSheet.create({
  machine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  machineName: { flexShrink: 1 },
  modes: { gap: SPACING.sm },
});
