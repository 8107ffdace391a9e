import { useTranslation } from 'react-i18next';

import { useAlertConditions } from '../../hooks/useAlertConditions';
import {
  updateAlertPreferences,
  useAlertPreferences,
} from '../../services/alerts/alertPreferences';
import type { MarketAlertType } from '../../services/api/types';
import { ALERT_TYPE_STYLES } from '../alerts/alertTypeStyles';
import { ListGroup } from '../ui/list-group/ListGroup';
import { ListRow } from '../ui/list-row/ListRow';
import { Switch } from '../ui/switch/Switch';
import { formatCoinList, useSettingLabels } from './useSettingLabels';

export function AlertTypeList({ alertTypes }: { alertTypes: readonly MarketAlertType[] }) {
  const { t } = useTranslation('settings');
  const { formatThreshold } = useSettingLabels();
  const types = useAlertPreferences((preferences) => preferences.types);
  const conditions = useAlertConditions().data;

  function describeType(type: MarketAlertType): string {
    if (conditions && (type === 'longLiquidation' || type === 'shortLiquidation')) {
      const amount = formatThreshold(conditions.liquidationNotionalUsd);
      return t('thresholdHints.liquidation', { amount });
    }
    if (conditions && (type === 'priceSurge' || type === 'priceDrop')) {
      return t('thresholdHints.priceMove', {
        major: `${conditions.priceMovePct.major}%`,
        other: `${conditions.priceMovePct.other}%`,
        minutes: conditions.priceMoveWindowMinutes,
        coins: formatCoinList(conditions.majorSymbols),
      });
    }
    return t(`typeHints.${type}`);
  }

  return (
    <ListGroup>
      {alertTypes.map((type) => (
        <ListRow
          key={type}
          {...ALERT_TYPE_STYLES[type]}
          title={t(`types.${type}`)}
          subtitle={describeType(type)}
          trailing={
            <Switch
              label={t(`types.${type}`)}
              value={types[type]}
              onValueChange={(isOn) =>
                updateAlertPreferences({ types: { ...types, [type]: isOn } })
              }
            />
          }
        />
      ))}
    </ListGroup>
  );
}
