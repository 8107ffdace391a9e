import { useMutation } from '@tanstack/react-query';
import Coins from 'lucide-react-native/icons/coins';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Layers from 'lucide-react-native/icons/layers';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/routes';
import {
  GROUPING_MINUTES,
  updateAlertPreferences,
  useAlertPreferences,
} from '../../services/alerts/alertPreferences';
import { ListGroup } from '../ui/list-group/ListGroup';
import { ListRow } from '../ui/list-row/ListRow';
import { showToast } from '../ui/toast/toastStore';
import { ChoiceRow } from './ChoiceRow';
import { QuietHoursRow } from './QuietHoursRow';
import { useSettingLabels } from './useSettingLabels';

const MIN_AMOUNTS_USD = [0, 500_000, 1_000_000, 2_000_000, 5_000_000, 10_000_000];

export function DeliverySettings() {
  const { t } = useTranslation('settings');
  const { formatGrouping, formatMinAmount } = useSettingLabels();
  const navigation = useAppNavigation();
  const { deviceSync } = useServices();
  const { symbols, minNotionalUsd, groupingMinutes } = useAlertPreferences();
  const testNotification = useMutation({
    mutationFn: () => deviceSync.sendTestNotification(),
    onSuccess: () => showToast({ tone: 'success', title: t('test.sent') }),
    onError: () => showToast({ tone: 'error', title: t('test.failed') }),
  });

  return (
    <ListGroup>
      <ListRow
        icon={Coins}
        title={t('coins.title')}
        value={symbols === null ? t('coins.all') : t('coins.selected', { count: symbols.length })}
        onPress={() => navigation.navigate('AlertCoins')}
      />
      <ChoiceRow
        icon={DollarSign}
        title={t('minAmount.title')}
        description={t('minAmount.description')}
        options={MIN_AMOUNTS_USD}
        value={minNotionalUsd}
        formatOption={formatMinAmount}
        onChange={(value) => updateAlertPreferences({ minNotionalUsd: value })}
      />
      <ChoiceRow
        icon={Layers}
        title={t('grouping.title')}
        description={t('grouping.description')}
        options={GROUPING_MINUTES}
        value={groupingMinutes}
        formatOption={formatGrouping}
        onChange={(value) => updateAlertPreferences({ groupingMinutes: value })}
      />
      <QuietHoursRow />
      <ListRow
        icon={Send}
        title={t('test.title')}
        trailing={false}
        disabled={testNotification.isPending}
        onPress={() => testNotification.mutate()}
      />
    </ListGroup>
  );
}
