import { useEffect, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useChatMessages } from '../../hooks/useChat';
import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';
import { QueryBoundary } from '../common/QueryBoundary';
import { PendingExchange } from './PendingExchange';
import { ThreadItem } from './ThreadItem';

interface MessageListProps {
  /** The text of the message that is being sent. */
  pendingText: string | undefined;
  emptyState: React.ReactNode;
}

export function MessageList({
  pendingText,
  emptyState,
}: MessageListProps): React.JSX.Element {
  const query = useChatMessages();
  const messages = query.data ?? [];
  const listRef = useRef<FlatList>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [pendingText]);

  function loadEarlierMessages(): void {
    query.fetchNextPage({ cancelRefetch: false });
  }

  if (messages.length === 0 && !pendingText) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, styles.placeholder]}
      >
        <QueryBoundary query={query} skeletonHeights={[46, 90, 46, 90]}>
          {() => emptyState}
        </QueryBoundary>
      </ScrollView>
    );
  }

  // The list is inverted, so its header is at the bottom and its end is the oldest message.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={({ item, index }) => (
        <ThreadItem message={item} previousMessage={messages[index + 1]} />
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={
        query.hasNextPage && !query.isError ? loadEarlierMessages : undefined
      }
      ListHeaderComponent={
        pendingText ? <PendingExchange text={pendingText} /> : null
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label="Show earlier messages"
            variant="text"
            isLoading={query.isFetchingNextPage}
            requiresConnection
            onPress={loadEarlierMessages}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
  placeholder: { flexGrow: 1, justifyContent: 'center' },
});
