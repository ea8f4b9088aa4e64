import { FlatList, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { QueryBoundary } from '../common/QueryBoundary';
import { Skeleton } from '../common/Skeleton';
import { ScreenFrame } from './ScreenFrame';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';
import { useContentPadding, useRefreshControl } from './useScrollLayout';

interface PagedListScreenProps<Item> extends ScreenTitleProps {
  query: PagedQuery<Item>;
  /** Shown between the title and the items. */
  header?: React.ReactNode;
  /** Shown after the items. */
  footer?: React.ReactNode;
  emptyState: React.ReactNode;
  renderItem: (item: Item) => React.JSX.Element;
  Separator?: React.ComponentType;
}

function ItemGap(): React.JSX.Element {
  return <View style={styles.itemGap} />;
}

export function PagedListScreen<Item extends { id: string }>({
  query,
  header,
  footer,
  emptyState,
  renderItem,
  Separator = ItemGap,
  ...titleProps
}: PagedListScreenProps<Item>): React.JSX.Element {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <ScreenFrame>
      <FlatList
        data={query.data}
        keyExtractor={item => item.id}
        renderItem={({ item }) => renderItem(item)}
        contentContainerStyle={contentPadding}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        ItemSeparatorComponent={Separator}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <Column gap="screen">
            <ScreenTitle {...titleProps} />
            {header}
          </Column>
        }
        ListEmptyComponent={
          <QueryBoundary query={query}>{() => emptyState}</QueryBoundary>
        }
        ListFooterComponent={
          <Column style={styles.footer}>
            {query.isFetchingNextPage && <Skeleton heights={[72]} />}
            {query.hasNextPage && !query.isFetchingNextPage && (
              <Button
                label="Show more"
                variant="text"
                requiresConnection
                onPress={query.fetchNextPage}
              />
            )}
            {footer}
          </Column>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.lg },
  itemGap: { height: spacing.md },
  footer: { marginTop: spacing.screen },
});
