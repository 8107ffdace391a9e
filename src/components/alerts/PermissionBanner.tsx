import ExternalLink from 'lucide-react-native/icons/external-link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useDeviceState } from '../../services/alerts/deviceState';
import { Banner } from '../ui/banner/Banner';

/** Renders nothing unless the notification permission was denied or revoked. */
export function PermissionBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('alerts');
  const { pushGateway } = useServices();
  const isBlocked = useDeviceState((state) => state.isBlocked);

  if (!isBlocked) return null;
  return (
    <Banner
      icon={TriangleAlert}
      title={t('blocked.title')}
      message={t('blocked.message')}
      action={{
        label: t('blocked.action'),
        icon: ExternalLink,
        onPress: () => pushGateway.openSystemSettings(),
      }}
      actionPlacement="below"
      style={style}
    />
  );
}
