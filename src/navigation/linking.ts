import type { LinkingOptions } from '@react-navigation/native';

import type { RootParamList } from './routes';

function createCoinDetailConfig(parentPath: string) {
  return {
    path: `${parentPath}/:symbol`,
    parse: {
      symbol: (symbol: string) => symbol.toUpperCase(),
      focusTime: (focusTime: string) => Number(focusTime) || undefined,
    },
  };
}

// NewsBrowser has no path: a link from outside must not open an arbitrary page inside the app.
export const linking: LinkingOptions<RootParamList> = {
  prefixes: ['tidemark://'],
  config: {
    screens: {
      Tabs: {
        screens: {
          HomeTab: { screens: { Home: '' } },
          MarketsTab: {
            initialRouteName: 'Markets',
            screens: { Markets: 'markets', CoinDetail: createCoinDetailConfig('markets') },
          },
          WhalesTab: {
            initialRouteName: 'Whales',
            screens: { Whales: 'whales', CoinDetail: createCoinDetailConfig('whales') },
          },
          AlertsTab: {
            initialRouteName: 'Alerts',
            screens: { Alerts: 'alerts', CoinDetail: createCoinDetailConfig('alerts') },
          },
          SettingsTab: {
            initialRouteName: 'Settings',
            screens: {
              Settings: 'settings',
              AlertCoins: 'settings/coins',
              WatchedConditions: 'settings/conditions',
              StoredData: 'settings/stored-data',
              DataSources: 'settings/sources',
              About: 'settings/about',
            },
          },
        },
      },
    },
  },
};
