import type { NavigatorScreenParams } from '@react-navigation/native';

import { addAlerts, markAlertRead } from '../services/alerts/alertHistory';
import type { Alert } from '../services/api/types';
import type { AppNavigation, TabParamList } from './routes';

function getAlertTarget(alert: Alert): NavigatorScreenParams<TabParamList> {
  const { symbol, indicatorCode, eventTime } = alert;
  if (symbol !== null) {
    const params = { symbol, focusTime: eventTime ?? undefined };
    // `initial: false` keeps the list under the chart when the Alerts tab was never opened.
    return { screen: 'AlertsTab', params: { screen: 'CoinDetail', params, initial: false } };
  }
  if (indicatorCode !== null) {
    return { screen: 'HomeTab', params: { screen: 'Home', params: { indicatorCode } } };
  }
  if (alert.type === 'summary')
    return { screen: 'WhalesTab', params: { screen: 'Whales', pop: true } };
  return { screen: 'AlertsTab', params: { screen: 'Alerts', pop: true } };
}

/** Marks `alert` as read and opens the screen that shows its subject. */
export function openAlert(navigation: AppNavigation, alert: Alert): void {
  addAlerts([alert]);
  markAlertRead(alert.id);
  navigation.navigate('Tabs', getAlertTarget(alert), { pop: true });
}
