import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AboutPage } from '../pages/AboutPage';
import { AlertCoinsPage } from '../pages/AlertCoinsPage';
import { AlertsPage } from '../pages/AlertsPage';
import { CoinDetailPage } from '../pages/CoinDetailPage';
import { DataSourcesPage } from '../pages/DataSourcesPage';
import { HomePage } from '../pages/HomePage';
import { MarketsPage } from '../pages/MarketsPage';
import { NewsBrowserPage } from '../pages/NewsBrowserPage';
import { SettingsPage } from '../pages/SettingsPage';
import { StoredDataPage } from '../pages/StoredDataPage';
import { WatchedConditionsPage } from '../pages/WatchedConditionsPage';
import { WhalesPage } from '../pages/WhalesPage';
import { useUnreadAlertCount } from '../services/alerts/alertHistory';
import type { RootParamList, StackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useNotificationTaps } from './useNotificationTaps';

const Root = createNativeStackNavigator<RootParamList>();
const Tab = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<StackParamList>();

const SCREEN_OPTIONS = { headerShown: false };

function HomeStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Home" component={HomePage} />
    </Stack.Navigator>
  );
}

function MarketsStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Markets" component={MarketsPage} />
      <Stack.Screen name="CoinDetail" component={CoinDetailPage} />
    </Stack.Navigator>
  );
}

function WhalesStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Whales" component={WhalesPage} />
      <Stack.Screen name="CoinDetail" component={CoinDetailPage} />
    </Stack.Navigator>
  );
}

function AlertsStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Alerts" component={AlertsPage} />
      <Stack.Screen name="CoinDetail" component={CoinDetailPage} />
    </Stack.Navigator>
  );
}

function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Settings" component={SettingsPage} />
      <Stack.Screen name="AlertCoins" component={AlertCoinsPage} />
      <Stack.Screen name="WatchedConditions" component={WatchedConditionsPage} />
      <Stack.Screen name="StoredData" component={StoredDataPage} />
      <Stack.Screen name="DataSources" component={DataSourcesPage} />
      <Stack.Screen name="About" component={AboutPage} />
    </Stack.Navigator>
  );
}

function Tabs() {
  const unreadCount = useUnreadAlertCount();
  useNotificationTaps();

  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="HomeTab" component={HomeStack} />
      <Tab.Screen name="MarketsTab" component={MarketsStack} />
      <Tab.Screen name="WhalesTab" component={WhalesStack} />
      <Tab.Screen name="AlertsTab" component={AlertsStack} options={{ tabBarBadge: unreadCount }} />
      <Tab.Screen name="SettingsTab" component={SettingsStack} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  return (
    <Root.Navigator screenOptions={SCREEN_OPTIONS}>
      <Root.Screen name="Tabs" component={Tabs} />
      <Root.Screen name="NewsBrowser" component={NewsBrowserPage} />
    </Root.Navigator>
  );
}
