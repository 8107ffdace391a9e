import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Coins from 'lucide-react-native/icons/coins';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useTranslation } from 'react-i18next';

import { QueryContent, SettingsSubpage } from '../components/settings/SettingsSubpage';
import { SourceRow } from '../components/settings/SourceRow';
import { TopicCard } from '../components/settings/TopicCard';
import { Banner } from '../components/ui/banner/Banner';
import { Text } from '../components/ui/text/Text';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSources } from '../hooks/useSources';
import type { SourceKind } from '../services/api/types';

const ICON_BY_KIND: Record<SourceKind, LucideIcon> = {
  prices: ChartCandlestick,
  futuresTrades: Waves,
  spotTrades: ArrowLeftRight,
  openInterest: Activity,
  marketCaps: Coins,
  fearGreed: Gauge,
  dominance: ChartPie,
  krwRate: Banknote,
  calendar: CalendarClock,
  news: Newspaper,
};
const SOURCE_KINDS = Object.keys(ICON_BY_KIND) as SourceKind[];

export function DataSourcesPage() {
  const { t } = useTranslation(['settings', 'common']);
  const query = useSources();
  const isCurrent = useIsOnline() && !query.isError;

  return (
    <SettingsSubpage title={t('sources.title')}>
      <QueryContent query={query}>
        {({ items, isDemo }) => (
          <>
            {isDemo && (
              <Banner
                tone="accent"
                icon={FlaskConical}
                title={t('common:status.demoData')}
                message={t('sources.demoMessage')}
              />
            )}
            <Text variant="caption" color="textMuted">
              {t('sources.intro')}
            </Text>
            {SOURCE_KINDS.map((kind) => {
              const sources = items.filter((source) => source.kind === kind);
              return (
                <TopicCard key={kind} icon={ICON_BY_KIND[kind]} title={t(`sources.kinds.${kind}`)}>
                  {sources.map((source) => (
                    <SourceRow key={source.id} source={source} isCurrent={isCurrent} />
                  ))}
                  {sources.length === 0 && (
                    <Text variant="caption" color="textMuted">
                      {t('sources.notConfigured')}
                    </Text>
                  )}
                </TopicCard>
              );
            })}
          </>
        )}
      </QueryContent>
    </SettingsSubpage>
  );
}
