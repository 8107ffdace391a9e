import { useAlertPreferences } from '../services/alerts/alertPreferences';
import type { IndicatorAlert, IndicatorCode } from '../services/api/types';

export function useIndicatorAlert(code: IndicatorCode): IndicatorAlert | undefined {
  return useAlertPreferences(({ indicatorAlerts }) =>
    indicatorAlerts.find(({ indicatorCode }) => indicatorCode === code),
  );
}

export function useIsIndicatorAlertOn(code: IndicatorCode): boolean {
  return useIndicatorAlert(code)?.enabled ?? false;
}
