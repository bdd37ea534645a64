// A long list that draws only what is in view, and loads its next page near the end.
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '@/constants';
import { Button } from './Button';
import { QueryState, type EmptyProps } from './QueryState';
import { usePullToRefresh, useScreenInsets } from './Screen';
import { Column } from './Stacks';

export interface PagedSource<Item> {
  items: readonly Item[] | undefined;
  error: unknown;
  refetch: () => unknown;
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface Props<Item> {
  query: PagedSource<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** The item's `id` unless given. */
  keyOf?: (item: Item) => string;
  /** Scrolls with the list: a search box, chips, figures. */
  header?: ReactNode;
  empty: EmptyProps;
  /** Rows run edge to edge with no card around them, as in a sheet or a side panel. */
  flush?: boolean;
}

const idOf = (item: unknown) => (item as { id: string }).id;

export function PagedList<Item>({
  query,
  renderItem,
  keyOf = idOf,
  header,
  empty,
  flush,
}: Props<Item>) {
  const { items, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = query;
  const { bottom } = useScreenInsets();
  const last = (items?.length ?? 0) - 1;
  const loadMore = () => void fetchNextPage?.();
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      initialNumToRender={20}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh()}
      contentContainerStyle={!flush && { padding: space.lg, paddingBottom: space.xl + bottom }}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            !flush && [styles.carded, index === 0 && styles.first, index === last && styles.last],
          ]}
        >
          {renderItem(item, index)}
        </View>
      )}
      onEndReached={hasNextPage && !isFetching ? loadMore : undefined}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={
        <View>
          <QueryState query={{ ...query, data: items }} empty={empty}>
            {() => null}
          </QueryState>
        </View>
      }
      ListFooterComponent={
        isFetchingNextPage ? (
          <ActivityIndicator aria-label="Loading more" color={colors.accent} style={styles.more} />
        ) : hasNextPage ? (
          <Button kind="plain" label="Show more" onPress={loadMore} style={styles.more} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: space.gap },
  row: { borderBottomWidth: size.hairline, borderColor: colors.separator },
  carded: {
    backgroundColor: colors.card,
    borderLeftWidth: size.hairline,
    borderRightWidth: size.hairline,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: size.hairline,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  more: { marginTop: space.gap },
});
