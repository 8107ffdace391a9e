import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompact } from '../../hooks/useEffectiveWidth';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../i18n/i18n';
import type { Indicator, ReleaseRecord } from '../../services/api/types';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { formatIndicatorValue, formatShortDate } from '../../utils/formatRelease';
import { formatDate } from '../../utils/formatTime';
import { Change } from '../ui/change/Change';
import { Divider } from '../ui/divider/Divider';
import { Text } from '../ui/text/Text';
import { Touchable } from '../ui/touchable/Touchable';
import { ReleasePathChart } from './ReleasePathChart';

/** Five columns cannot wrap, so their text grows only as far as it fits. */
const CELL_PROPS = { maxFontSizeMultiplier: 1.3, adjustsFontSizeToFit: true };

function TableHeader({ basis }: Pick<Indicator, 'basis'>) {
  const { t } = useTranslation('home', { keyPrefix: 'releases' });
  const styles = useStyles();
  const props = { ...CELL_PROPS, variant: 'micro', color: 'textMuted', numberOfLines: 2 } as const;
  return (
    // Each row's accessible name includes the column titles.
    <View aria-hidden style={styles.row}>
      <Text {...props} style={styles.dateCell}>
        {t('columns.release')}
      </Text>
      <Text {...props} style={styles.valueCell}>
        {t('columns.value')}
        {basis !== 'level' && `\n${t(`bases.${basis}`)}`}
      </Text>
      <Text {...props} style={styles.changeCell}>
        {t('columns.before')}
      </Text>
      <Text {...props} color="text" weight="semibold" style={styles.changeCell}>
        {t('columns.after')}
      </Text>
      <Text {...props} style={styles.changeCell}>
        {t('columns.dayClose')}
      </Text>
    </View>
  );
}

interface ReleaseRowProps {
  indicator: Indicator;
  record: ReleaseRecord;
  isStriped: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function ReleaseRow({ indicator, record, isStriped, isSelected, onPress }: ReleaseRowProps) {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const styles = useStyles();
  const { describeChange } = useFormatters();
  const variant = useIsCompact() ? 'micro' : 'caption';
  const props = { ...CELL_PROPS, variant, numberOfLines: 1 } as const;
  const value = formatIndicatorValue(record.value, indicator, language);

  return (
    <Touchable
      feedback="highlight"
      testID="release-row"
      aria-expanded={isSelected}
      aria-label={t('releases.rowDescription', {
        date: formatDate(record.releasedAt, language, 'full'),
        value,
        before: describeChange(record.btcPre60Pct),
        after: describeChange(record.btcPost60Pct),
        dayClose: describeChange(record.btcDayClosePct),
      })}
      onPress={onPress}
      style={[styles.row, isStriped && styles.striped, isSelected && styles.selected]}
    >
      <Text
        {...props}
        color={isSelected ? 'accent' : 'textSecondary'}
        weight={isSelected ? 'semibold' : 'regular'}
        style={styles.dateCell}
      >
        {formatShortDate(record.releasedAt, language)}
      </Text>
      <Text {...props} weight="semibold" tabular style={styles.valueCell}>
        {value}
      </Text>
      <Change {...props} percent={record.btcPre60Pct} style={styles.changeCell} />
      <Change {...props} percent={record.btcPost60Pct} weight="bold" style={styles.changeCell} />
      <Change {...props} percent={record.btcDayClosePct} style={styles.changeCell} />
    </Touchable>
  );
}

interface ReleaseTableProps {
  indicator: Indicator;
  /** Newest first. */
  records: ReleaseRecord[];
}

/** The past releases. BTC's path opens under the selected row, so that it is always in view. */
export function ReleaseTable({ indicator, records }: ReleaseTableProps) {
  const [selectedTime, setSelectedTime] = useState(records[0]?.releasedAt);
  return (
    <>
      <TableHeader basis={indicator.basis} />
      <Divider />
      {records.map((record, index) => {
        const isSelected = record.releasedAt === selectedTime;
        return (
          <Fragment key={record.releasedAt}>
            <ReleaseRow
              indicator={indicator}
              record={record}
              isStriped={index % 2 === 1}
              isSelected={isSelected}
              onPress={() => setSelectedTime(isSelected ? undefined : record.releasedAt)}
            />
            {isSelected && <ReleasePathChart record={record} />}
          </Fragment>
        );
      })}
    </>
  );
}

const SELECTION_EDGE_WIDTH = 2;

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm - SELECTION_EDGE_WIDTH,
    paddingRight: spacing.sm,
    borderLeftWidth: SELECTION_EDGE_WIDTH,
    borderLeftColor: 'transparent',
  },
  striped: { backgroundColor: scheme === 'dark' ? colors.surface : colors.background },
  selected: { backgroundColor: colors.accentTint, borderLeftColor: colors.accent },
  dateCell: { flex: 66 },
  valueCell: { flex: 52, textAlign: 'right' },
  changeCell: { flex: 68, textAlign: 'right' },
}));
