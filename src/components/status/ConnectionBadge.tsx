import Clock from 'lucide-react-native/icons/clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useIsPriceSourceStale, useSources } from '../../hooks/useSources';
import { StatusPill } from '../ui/status-pill/StatusPill';

export function ConnectionBadge({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const sources = useSources().data;
  const isPriceSourceStale = useIsPriceSourceStale();

  if (status === 'offline') {
    return (
      <StatusPill label={t('status.offline')} tone="warning" icon={WifiOff} isCompact={isCompact} />
    );
  }
  if (status === 'reconnecting') {
    return (
      <StatusPill
        label={t('status.reconnecting')}
        tone="warning"
        icon={RefreshCw}
        isCompact={isCompact}
      />
    );
  }
  if (status === 'connecting') {
    return <StatusPill label={t('status.connecting')} icon={RefreshCw} isCompact={isCompact} />;
  }
  if (isPriceSourceStale) {
    return (
      <StatusPill label={t('status.delayed')} tone="warning" icon={Clock} isCompact={isCompact} />
    );
  }
  if (sources?.isDemo)
    return <StatusPill label={t('status.demoData')} icon={FlaskConical} isCompact={isCompact} />;
  return (
    <StatusPill
      label={t('status.live')}
      icon={isCompact ? Radio : undefined}
      isCompact={isCompact}
    />
  );
}
