import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountName } from '@shiftlark/domain/schemas/auth';

export type SignedOutParamList = {
  SignIn: { businessCode: string; wasRevoked: boolean };
  Activation: AccountName;
};

export type TabParamList = {
  Home: undefined;
  Timesheets: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
};

export type SignedOutScreenProps<Name extends keyof SignedOutParamList> = NativeStackScreenProps<
  SignedOutParamList,
  Name
>;
export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
