import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type {
  CoachStackParamList,
  HomeStackParamList,
  ProgressStackParamList,
  RootStackParamList,
  StreamStackParamList,
  TrainStackParamList,
} from './types';

/** Each screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false };

export const RootStack = createNativeStackNavigator<RootStackParamList>();
export const HomeStack = createNativeStackNavigator<HomeStackParamList>();
export const TrainStack = createNativeStackNavigator<TrainStackParamList>();
export const StreamStack = createNativeStackNavigator<StreamStackParamList>();
export const CoachStack = createNativeStackNavigator<CoachStackParamList>();
export const ProgressStack = createNativeStackNavigator<ProgressStackParamList>();
