import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import { Divider } from '../divider/Divider';
import { InlineError } from '../inline-error/InlineError';
import { Text } from '../text/Text';

interface PagingFooterProps {
  query: UseInfiniteQueryResult;
  /** Shown while `query` has another page. */
  skeleton: ReactNode;
  endMessage: string;
  errorMessage: string;
}

/** The state of paging, below the last row of a list. */
export function PagingFooter({ query, skeleton, endMessage, errorMessage }: PagingFooterProps) {
  function renderStatus() {
    if (!query.hasNextPage) {
      return (
        <Text variant="caption" color="textMuted" align="center" style={styles.status}>
          {endMessage}
        </Text>
      );
    }
    if (!query.isError || query.isFetching) return skeleton;
    // An older page would clear the error of a failed refetch and leave the loaded pages stale.
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return (
      <View style={styles.status}>
        <InlineError message={errorMessage} onRetry={retry} />
      </View>
    );
  }

  return (
    <>
      <Divider />
      {renderStatus()}
    </>
  );
}

const styles = StyleSheet.create({ status: { padding: spacing.md } });
