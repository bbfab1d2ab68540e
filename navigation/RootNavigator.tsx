import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Screen } from '../components/Screen';
import { AccountServicesContext } from '../context/AccountServicesContext';
import { useServices } from '../context/ServicesContext';
import { AccountErrorScreen } from '../screens/account/AccountErrorScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { ControlAlerts } from '../screens/train/controls/ControlAlerts';
import { createQueryClient } from '../services/createQueryClient';
import { AccountNavigator } from './AccountNavigator';
import { NavigationRoot } from './NavigationRoot';
import { RootStack, STACK_OPTIONS } from './stacks';

export function RootNavigator(): ReactElement {
  const accountState = useStore(useServices().accountManager.store);
  const [signedOutQueryClient] = useState(createQueryClient);

  if (accountState.status === 'loading') return <Screen isScrollable={false}>{null}</Screen>;

  if (accountState.status === 'signedIn') {
    const { accountServices } = accountState;
    return (
      <AccountServicesContext value={accountServices}>
        <NavigationRoot queryClient={accountServices.queryClient}>
          <AccountNavigator />
          <ControlAlerts />
        </NavigationRoot>
      </AccountServicesContext>
    );
  }

  return (
    <NavigationRoot queryClient={signedOutQueryClient}>
      <RootStack.Navigator screenOptions={STACK_OPTIONS}>
        {accountState.status === 'failed' ? (
          <RootStack.Screen name="AccountError" component={AccountErrorScreen} />
        ) : (
          <RootStack.Screen name="SignIn" component={SignInScreen} />
        )}
        <RootStack.Screen name="Privacy" component={PrivacyScreen} />
      </RootStack.Navigator>
    </NavigationRoot>
  );
}
