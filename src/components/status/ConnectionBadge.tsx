import FlaskConical from 'lucide-react-native/icons/flask-conical';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useSources } from '../../hooks/useSources';
import { StatusPill } from '../ui/status-pill/StatusPill';

export function ConnectionBadge() {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const sources = useSources().data;

  if (status === 'offline') {
    return <StatusPill label={t('status.offline')} tone="warning" icon={WifiOff} />;
  }
  if (status === 'reconnecting') {
    return <StatusPill label={t('status.reconnecting')} tone="warning" icon={RefreshCw} />;
  }
  if (status === 'connecting') {
    return <StatusPill label={t('status.connecting')} icon={RefreshCw} />;
  }
  if (sources?.items.some(({ kind, isStale }) => kind === 'prices' && isStale)) {
    return <StatusPill label={t('status.delayed')} tone="warning" />;
  }
  if (sources?.isDemo) return <StatusPill label={t('status.demoData')} icon={FlaskConical} />;
  return <StatusPill label={t('status.live')} />;
}
