import { useTranslation } from 'react-i18next';

import type { ChartEvents } from '../../../hooks/useChartEvents';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/tokens';
import { Text } from '../../ui/text/Text';
import type { ChartLayout } from '../geometry/types';

/** Explains the marker shapes, and from when on the markers are complete. */
export function MarkerKey({ events, layout }: { events: ChartEvents; layout: ChartLayout }) {
  const { t } = useTranslation('chart');
  const styles = useStyles();
  const { formatTimestamp } = useFormatters();
  const { trades, liquidations, completeSince, isPending, isError } = events;

  function getText(): string {
    if (isError) return t('markers.error');
    if (!isPending && trades.length + liquidations.length === 0) return t('markers.none');
    if (completeSince === null) return t('markers.key');
    return `${t('markers.key')} · ${t('markers.since', { time: formatTimestamp(completeSince) })}`;
  }

  return (
    <Text
      variant="micro"
      color={isError ? 'warning' : 'textMuted'}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.key, { top: layout.priceHeight, maxWidth: layout.plotWidth - spacing.sm }]}
    >
      {getText()}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    position: 'absolute',
    left: spacing.sm,
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.xs,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
}));
