import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccountServices } from '../context/AccountServicesContext';
import { OnboardingScreen } from '../screens/account/OnboardingScreen';
import { PermissionsScreen } from '../screens/account/PermissionsScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { ProfileLoadingScreen } from '../screens/account/ProfileLoadingScreen';
import { HealthConnectScreen } from '../screens/settings/HealthConnectScreen';
import { HeartRateZonesScreen } from '../screens/settings/HeartRateZonesScreen';
import { PairedDeviceScreen } from '../screens/settings/PairedDeviceScreen';
import { PairedDevicesScreen } from '../screens/settings/PairedDevicesScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { CalibrationScreen } from '../screens/train/controls/CalibrationScreen';
import { LiveSessionScreen } from '../screens/train/live/LiveSessionScreen';
import { ProgramEditorScreen } from '../screens/train/programs/ProgramEditorScreen';
import { SessionSummaryScreen } from '../screens/train/summary/SessionSummaryScreen';
import { RootStack, STACK_OPTIONS } from './stacks';
import { TabNavigator } from './TabNavigator';

const MAIN_SCREENS = (
  <>
    <RootStack.Screen name="Tabs" component={TabNavigator} />
    <RootStack.Screen name="LiveSession" component={LiveSessionScreen} />
    <RootStack.Screen name="Calibration" component={CalibrationScreen} />
    <RootStack.Screen name="SessionSummary" component={SessionSummaryScreen} />
    <RootStack.Screen name="ProgramEditor" component={ProgramEditorScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="HeartRateZones" component={HeartRateZonesScreen} />
    <RootStack.Screen name="PairedDevices" component={PairedDevicesScreen} />
    <RootStack.Screen name="PairedDevice" component={PairedDeviceScreen} />
    <RootStack.Screen name="HealthConnect" component={HealthConnectScreen} />
  </>
);

export function AccountNavigator(): ReactElement {
  const { profileSync, permissionStep } = useAccountServices();
  const hasProfile = useStore(profileSync.store, (state) => state.profile !== undefined);
  const needsOnboarding = useStore(profileSync.store, (state) => state.needsOnboarding);
  const isPermissionStepComplete = useStore(permissionStep.store, (state) => state.isComplete);

  function renderScreens(): ReactElement {
    if (needsOnboarding) return <RootStack.Screen name="Onboarding" component={OnboardingScreen} />;
    if (!hasProfile)
      return <RootStack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />;
    if (!isPermissionStepComplete)
      return <RootStack.Screen name="Permissions" component={PermissionsScreen} />;
    return MAIN_SCREENS;
  }

  return (
    <RootStack.Navigator screenOptions={STACK_OPTIONS}>
      {renderScreens()}
      <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    </RootStack.Navigator>
  );
}
