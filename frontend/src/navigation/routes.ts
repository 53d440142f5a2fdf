import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountName } from '@shiftlark/domain/schemas/auth';
import type { ComponentType } from 'react';

import type { DetailsParamList } from './detailsScreens';
import type { MessagesParamList } from './messagesScreens';
import type { PayParamList } from './payScreens';
import type { RosterParamList } from './rosterScreens';
import type { SettingsParamList } from './settingsScreens';
import type { TeamParamList } from './teamScreens';
import type { TimesheetsParamList } from './timesheetsScreens';

export type SignedOutParamList = {
  SignIn: { businessCode: string; wasRevoked: boolean };
  Activation: AccountName;
};

export type TabParamList = {
  Home: undefined;
  Roster: { segment?: 'roster' | 'available'; date?: string } | undefined;
  Timesheets: { date?: string } | undefined;
  Pay: undefined;
  Messages: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
} & RosterParamList &
  TimesheetsParamList &
  PayParamList &
  MessagesParamList &
  TeamParamList &
  DetailsParamList &
  SettingsParamList;

export type SignedOutScreenProps<Name extends keyof SignedOutParamList> = NativeStackScreenProps<
  SignedOutParamList,
  Name
>;
export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;

/** A screen whose title depends on its data replaces `title` with `useScreenTitle`. */
export type StackScreenDefinition = {
  [Name in keyof StackParamList]: {
    name: Name;
    title: string;
    component: ComponentType<StackScreenProps<Name>>;
  };
}[keyof StackParamList];

export function useAppNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}
