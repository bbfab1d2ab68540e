import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MachineKind } from '../domain/machine';

export type HomeStackParamList = {
  Home: undefined;
  Recovery: undefined;
};

export type TrainStackParamList = {
  Train: undefined;
  /** `programId` is passed on to Mode Picker. */
  ConnectMachine: { programId?: string } | undefined;
  ModePicker: { programId?: string } | undefined;
  Programs: undefined;
  History: undefined;
};

export type StreamStackParamList = {
  Stream: undefined;
  VideoPlayer: { videoId: string };
};

export type CoachStackParamList = {
  Coach: { feedbackSessionId?: string; isMealPlanRequested?: boolean } | undefined;
  /** With `isForMealPlan`, saving returns to Coach and requests the plan. */
  DietaryProfile: { isForMealPlan: boolean } | undefined;
};

export type ProgressStackParamList = {
  Progress: undefined;
};

export type TabParamList = {
  HomeTab: NavigatorScreenParams<HomeStackParamList> | undefined;
  TrainTab: NavigatorScreenParams<TrainStackParamList> | undefined;
  StreamTab: NavigatorScreenParams<StreamStackParamList> | undefined;
  CoachTab: NavigatorScreenParams<CoachStackParamList> | undefined;
  ProgressTab: NavigatorScreenParams<ProgressStackParamList> | undefined;
};

/** The screens that cover the tab bar, because they need the space or open from several tabs. */
export type RootStackParamList = {
  SignIn: undefined;
  AccountError: undefined;
  ProfileLoading: undefined;
  Onboarding: undefined;
  Permissions: undefined;
  Privacy: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LiveSession: undefined;
  Calibration: undefined;
  SessionSummary: { sessionId: string };
  /** Creates a program for `machineKind`, or edits or duplicates the one with `programId`. */
  ProgramEditor: { machineKind: MachineKind } | { programId: string; isDuplicate?: boolean };
  Settings: undefined;
  Profile: undefined;
  HeartRateZones: undefined;
  PairedDevices: undefined;
  PairedDevice: { deviceId: string };
  HealthConnect: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** The props of a screen in a tab's stack, such as `TabScreenProps<HomeStackParamList, 'Home'>`. */
export type TabScreenProps<
  ParamList extends ParamListBase,
  Name extends keyof ParamList & string,
> = CompositeScreenProps<
  NativeStackScreenProps<ParamList, Name>,
  CompositeScreenProps<BottomTabScreenProps<TabParamList>, RootScreenProps<'Tabs'>>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
