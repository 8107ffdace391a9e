import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useEffectiveWidth';
import { useFormatters } from '../../hooks/useFormatters';
import type { FigureSource } from '../../services/api/types';
import { spacing } from '../../styles/tokens';
import { AsOfLabel } from '../ui/as-of-label/AsOfLabel';
import { Card } from '../ui/card/Card';
import { InfoButton } from '../ui/info-button/InfoButton';
import { Text } from '../ui/text/Text';

export interface FigureStatus {
  /** Null while the figure has no value. */
  source: FigureSource | null;
  /** The figure comes from the cache, or the server's source is behind. */
  isOutdated: boolean;
  isConfigured: boolean;
}

interface FigureCardProps {
  title: string;
  info: string;
  source: FigureSource | null;
  /** Shown directly after the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** The frame of a summary figure. Its info sheet ends with the figure's source and time. */
export function FigureCard({ title, info, source, accessory, children }: FigureCardProps) {
  const { t } = useTranslation('home');
  const { formatTimestamp } = useFormatters();
  const isCompact = useIsCompact();
  const sourceNote =
    source &&
    t('summary.sourceNote', { name: source.name, time: formatTimestamp(source.updatedAt) });

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="caption" weight="medium" color="textMuted">
            {title}
          </Text>
          {accessory}
        </View>
        <InfoButton title={title} body={sourceNote ? `${info}\n\n${sourceNote}` : info} />
      </View>
      {children}
    </Card>
  );
}

/** Says why a figure is missing or since when it is outdated. Otherwise it shows `caption`. */
export function FigureCaption({ status, caption }: { status: FigureStatus; caption?: string }) {
  const { t } = useTranslation('home', { keyPrefix: 'summary' });
  const { source, isOutdated, isConfigured } = status;
  if (source !== null && isOutdated) return <AsOfLabel time={source.updatedAt} />;

  const text = source === null ? t(isConfigured ? 'waiting' : 'notConfigured') : caption;
  if (text === undefined) return null;
  return (
    <Text variant="micro" color="textMuted">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xxs },
  compactCard: { paddingHorizontal: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: 2, zIndex: 1 },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
