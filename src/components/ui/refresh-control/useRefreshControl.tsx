import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';

/** Returns a themed element for the `refreshControl` prop of a list. */
export function useRefreshControl(
  refetch: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();

  return (
    <RefreshControl
      {...usePullToRefresh(refetch)}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
