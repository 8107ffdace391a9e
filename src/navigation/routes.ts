import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { IndicatorCode } from '../services/api/types';

/** The pages inside the tabs' stacks. `CoinDetail` is in the Markets, Whales and Alerts stacks. */
export type StackParamList = {
  Home: { indicatorCode?: IndicatorCode } | undefined;
  Markets: undefined;
  CoinDetail: { symbol: string; focusTime?: number };
  Whales: { symbol?: string } | undefined;
  Alerts: undefined;
  Settings: undefined;
  AlertCoins: undefined;
  WatchedConditions: undefined;
  StoredData: undefined;
  DataSources: undefined;
  About: undefined;
};

export type TabName = 'HomeTab' | 'MarketsTab' | 'WhalesTab' | 'AlertsTab' | 'SettingsTab';
export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewsBrowser: { url: string; title: string };
};

type ParamList = StackParamList & TabParamList & RootParamList;

export type AppNavigation = NativeStackNavigationProp<ParamList>;

export interface PageProps<Name extends keyof ParamList> {
  navigation: NativeStackNavigationProp<ParamList, Name>;
  route: RouteProp<ParamList, Name>;
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
