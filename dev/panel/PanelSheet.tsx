import { type ReactElement, useEffect, useReducer, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { ChoiceGroup } from '../../components/ChoiceGroup';
import { IconButton } from '../../components/IconButton';
import { CONTENT_COLUMN, SIZE, SPACING } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import type { SimulatedDevices } from '../createSimulatedDevices';
import type { DevTools } from '../devTools';
import { AccountTab, type PanelAction } from './AccountTab';
import { DevicesTab } from './DevicesTab';
import { MachineTab } from './MachineTab';

const REFRESH_INTERVAL_MS = 500;
const TABS = [
  { value: 'machine', label: 'Machine' },
  { value: 'devices', label: 'Devices' },
  { value: 'account', label: 'Account' },
] as const;

type Tab = (typeof TABS)[number]['value'];

export interface PanelSheetProps {
  devTools: DevTools;
  devices: SimulatedDevices;
  actions: readonly PanelAction[];
  onClose: () => void;
}

/** Covers the lower half of the screen and has no scrim, so that the app's reaction is visible. */
export function PanelSheet({ devTools, devices, actions, onClose }: PanelSheetProps): ReactElement {
  const { colors } = useTheme();
  const { accountManager, clock } = devTools.services;
  const [tab, setTab] = useState<Tab>(accountManager.getAccountServices() ? 'machine' : 'account');

  // The simulator emits no change events, so the panel reads it after each edit and on a timer.
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => clock.setInterval(refreshPanel, REFRESH_INTERVAL_MS), [clock]);

  return (
    <Modal transparent aria-label="Developer panel" onRequestClose={onClose}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
      <View
        style={[styles.panel, { backgroundColor: colors.background, borderColor: colors.text }]}
      >
        <View style={styles.header}>
          <View style={styles.fill}>
            <ChoiceGroup label="Panel section" choices={TABS} value={tab} onChange={setTab} />
          </View>
          <IconButton icon="close" label="Close developer panel" onPress={onClose} />
        </View>
        <ScrollView key={tab} contentContainerStyle={styles.content}>
          {tab === 'machine' && (
            <MachineTab clock={clock} devices={devices} onChange={refreshPanel} />
          )}
          {tab === 'devices' && (
            <DevicesTab standIns={devTools.standIns} devices={devices} onChange={refreshPanel} />
          )}
          {tab === 'account' && (
            <AccountTab devTools={devTools} actions={actions} onActionComplete={onClose} />
          )}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { height: '55%', borderTopWidth: 2 },
  header: { flexDirection: 'row', paddingLeft: '5%', paddingVertical: SPACING.sm },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SIZE.touchTarget,
  },
});
