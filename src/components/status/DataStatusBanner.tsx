import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useSources } from '../../hooks/useSources';
import { useLanguage } from '../../i18n/i18n';
import type { SourceKind } from '../../services/api/types';
import { formatTimeOrDateTime } from '../../utils/formatTime';
import { Banner } from '../ui/banner/Banner';

interface DataStatusBannerProps {
  /** The query whose data the screen shows. */
  query: { dataUpdatedAt: number; isError: boolean; refetch: () => unknown };
  /** The server's sources behind that data. */
  sourceKinds?: readonly SourceKind[];
  style?: StyleProp<ViewStyle>;
}

/** Says why the data on screen is not current, and since when. Renders nothing if it is. */
export function DataStatusBanner({ query, sourceKinds = [], style }: DataStatusBannerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow(60_000);
  const isOnline = useIsOnline();
  const staleSource = useSources().data?.items.find(
    ({ kind, isStale }) => isStale && sourceKinds.includes(kind),
  );

  // Without data the screen shows its own loading or error state.
  if (query.dataUpdatedAt === 0) return null;

  if (!isOnline || query.isError) {
    const time = formatTimeOrDateTime(query.dataUpdatedAt, now, language);
    return (
      <View style={style}>
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t(isOnline ? 'dataStatus.refreshFailed' : 'dataStatus.offline')}
          message={t('dataStatus.savedAsOf', { time })}
          action={{ label: t('actions.retry'), icon: RefreshCw, onPress: () => query.refetch() }}
        />
      </View>
    );
  }

  if (staleSource === undefined) return null;
  const { name, updatedAt } = staleSource;
  const time = formatTimeOrDateTime(updatedAt, now, language);
  return (
    <View style={style}>
      <Banner
        tone="warning"
        icon={Clock}
        title={t('dataStatus.delayed')}
        message={
          updatedAt === null
            ? t('dataStatus.neverUpdated', { name })
            : t('dataStatus.staleSince', { name, time })
        }
      />
    </View>
  );
}
