import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CoachScreen } from '../screens/coach/CoachScreen';
import { DietaryProfileScreen } from '../screens/coach/DietaryProfileScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { RecoveryScreen } from '../screens/home/RecoveryScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { StreamScreen } from '../screens/stream/StreamScreen';
import { VideoPlayerScreen } from '../screens/stream/VideoPlayerScreen';
import { ConnectMachineScreen } from '../screens/train/connect/ConnectMachineScreen';
import { HistoryScreen } from '../screens/train/history/HistoryScreen';
import { ModePickerScreen } from '../screens/train/ModePickerScreen';
import { ProgramsScreen } from '../screens/train/programs/ProgramsScreen';
import { TrainScreen } from '../screens/train/TrainScreen';
import {
  CoachStack,
  HomeStack,
  ProgressStack,
  STACK_OPTIONS,
  StreamStack,
  TrainStack,
} from './stacks';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={STACK_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="HomeTab" component={HomeTab} />
      <Tab.Screen name="TrainTab" component={TrainTab} />
      <Tab.Screen name="StreamTab" component={StreamTab} />
      <Tab.Screen name="CoachTab" component={CoachTab} />
      <Tab.Screen name="ProgressTab" component={ProgressTab} />
    </Tab.Navigator>
  );
}

function HomeTab(): ReactElement {
  return (
    <HomeStack.Navigator screenOptions={STACK_OPTIONS}>
      <HomeStack.Screen name="Home" component={HomeScreen} />
      <HomeStack.Screen name="Recovery" component={RecoveryScreen} />
    </HomeStack.Navigator>
  );
}

function TrainTab(): ReactElement {
  return (
    <TrainStack.Navigator screenOptions={STACK_OPTIONS}>
      <TrainStack.Screen name="Train" component={TrainScreen} />
      <TrainStack.Screen name="ConnectMachine" component={ConnectMachineScreen} />
      <TrainStack.Screen name="ModePicker" component={ModePickerScreen} />
      <TrainStack.Screen name="Programs" component={ProgramsScreen} />
      <TrainStack.Screen name="History" component={HistoryScreen} />
    </TrainStack.Navigator>
  );
}

function StreamTab(): ReactElement {
  return (
    <StreamStack.Navigator screenOptions={STACK_OPTIONS}>
      <StreamStack.Screen name="Stream" component={StreamScreen} />
      <StreamStack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
    </StreamStack.Navigator>
  );
}

function CoachTab(): ReactElement {
  return (
    <CoachStack.Navigator screenOptions={STACK_OPTIONS}>
      <CoachStack.Screen name="Coach" component={CoachScreen} />
      <CoachStack.Screen name="DietaryProfile" component={DietaryProfileScreen} />
    </CoachStack.Navigator>
  );
}

function ProgressTab(): ReactElement {
  return (
    <ProgressStack.Navigator screenOptions={STACK_OPTIONS}>
      <ProgressStack.Screen name="Progress" component={ProgressScreen} />
    </ProgressStack.Navigator>
  );
}
