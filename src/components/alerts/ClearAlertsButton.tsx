import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { clearAlertHistory } from '../../services/alerts/alertHistory';
import { Button } from '../ui/button/Button';
import { Sheet } from '../ui/sheet/Sheet';
import { Text } from '../ui/text/Text';

export function ClearAlertsButton() {
  const { t } = useTranslation(['alerts', 'common']);
  const { pushGateway } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  function clearAlerts(): void {
    closeSheet();
    clearAlertHistory();
    void pushGateway.dismissPresentedAlerts();
  }

  return (
    <>
      <Button variant="text" label={t('clear.action')} onPress={() => setIsConfirming(true)} />
      <Sheet isOpen={isConfirming} onClose={closeSheet} title={t('clear.title')}>
        <Text color="textSecondary">{t('clear.message')}</Text>
        <Button variant="danger" label={t('clear.confirm')} onPress={clearAlerts} />
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
