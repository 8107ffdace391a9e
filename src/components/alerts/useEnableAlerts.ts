import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { showToast } from '../ui/toast/toastStore';

/** Turns alerts on and reports a failure. `PermissionBanner` reports a denied permission. */
export function useEnableAlerts(): { enableAlerts: () => void; isEnabling: boolean } {
  const { t } = useTranslation('alerts');
  const { deviceSync } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => deviceSync.enable(),
    onSuccess(result) {
      if (result === 'enabled' || result === 'denied') return;
      showToast({
        tone: 'error',
        title: t('enableError.title'),
        message: t(`enableError.${result}`),
      });
    },
  });
  return { enableAlerts: () => mutate(), isEnabling: isPending };
}
