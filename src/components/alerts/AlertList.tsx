import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n/i18n';
import { useUnreadAlertCount, type AlertHistoryEntry } from '../../services/alerts/alertHistory';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/tokens';
import { formatDay } from '../../utils/formatTime';
import { useRefreshControl } from '../ui/refresh-control/useRefreshControl';
import { SectionHeader } from '../ui/section-header/SectionHeader';
import { Text } from '../ui/text/Text';
import { AlertRow } from './AlertRow';

interface DaySection {
  key: string;
  time: number;
  data: AlertHistoryEntry[];
}

function groupByDay(entries: AlertHistoryEntry[]): DaySection[] {
  const sections: DaySection[] = [];
  for (const entry of entries) {
    const key = new Date(entry.time).toDateString();
    const section = sections.at(-1);
    if (section?.key === key) section.data.push(entry);
    else sections.push({ key, time: entry.time, data: [entry] });
  }
  return sections;
}

interface AlertListProps {
  /** Newest first. */
  entries: AlertHistoryEntry[];
  onPressEntry: (entry: AlertHistoryEntry) => void;
}

export function AlertList({ entries, onPressEntry }: AlertListProps) {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const language = useLanguage();
  const now = useNow(60_000);
  const unreadCount = useUnreadAlertCount();
  const { deviceSync } = useServices();
  const refreshControl = useRefreshControl(() => deviceSync.sync());
  const sections = useMemo(() => groupByDay(entries), [entries]);
  const listRef = useRef<SectionList<AlertHistoryEntry, DaySection>>(null);
  useScrollToTop(listRef);

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      initialNumToRender={16}
      stickySectionHeadersEnabled
      refreshControl={refreshControl}
      renderItem={({ item }) => <AlertRow entry={item} onPress={onPressEntry} />}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          size="small"
          title={formatDay(section.time, now, language)}
          style={styles.sectionHeader}
          trailing={
            section.key === sections[0]?.key &&
            unreadCount > 0 && (
              <Text variant="caption" color="textMuted">
                {t('unreadCount', { unreadCount })}
              </Text>
            )
          }
        />
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sectionHeader: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));
