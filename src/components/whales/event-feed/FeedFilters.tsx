import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEffectiveWidth } from '../../../hooks/useEffectiveWidth';
import type { Liquidation, Market } from '../../../services/api/types';
import { spacing } from '../../../styles/tokens';
import { ConnectionBadge } from '../../status/ConnectionBadge';
import { Chip } from '../../ui/chip/Chip';
import { ChipRow } from '../../ui/chip/ChipRow';

interface FeedFiltersProps<Filter> {
  options: readonly Filter[];
  /** Undefined selects "All". */
  value: Filter | undefined;
  onChange: (value: Filter | undefined) => void;
  /** Further chips, after the options. */
  children?: ReactNode;
}

/** The widths from which the chips and the badge's longest label fit side by side. */
const MIN_WIDTH = 360;
const MIN_WIDTH_WITH_CHILDREN = 430;

export function FeedFilters<Filter extends Market | Liquidation['side']>({
  options,
  value,
  onChange,
  children,
}: FeedFiltersProps<Filter>) {
  const { t } = useTranslation('whales');
  const isNarrow = useEffectiveWidth() < (children ? MIN_WIDTH_WITH_CHILDREN : MIN_WIDTH);

  return (
    <View style={styles.filters}>
      <View style={styles.chips}>
        <ChipRow>
          {[undefined, ...options].map((option) => {
            const name: Market | Liquidation['side'] | 'all' = option ?? 'all';
            return (
              <Chip
                key={name}
                label={t(`filters.${name}`)}
                isSelected={option === value}
                onPress={() => onChange(option)}
              />
            );
          })}
          {children}
        </ChipRow>
      </View>
      <ConnectionBadge isCompact={isNarrow} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xxs,
    paddingRight: spacing.md,
  },
  chips: { flex: 1, marginRight: spacing.xxs },
});
