import type { ChatMessage } from '@featherline/contract/chat';
import type { Page } from '@featherline/contract/common';
import {
  type InfiniteData,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { fetchChatMessages, askAssistant } from '../../data/api/chat';
import type { Mutation } from './queryTypes';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const CHAT_QUERY_KEY = ['chatMessages'];

/** Returns the thread, newest message first. */
export function useChatMessages(): PagedQuery<ChatMessage> {
  return usePagedQuery({
    queryKey: CHAT_QUERY_KEY,
    fetchPage: fetchChatMessages,
  });
}

/** The question has a temporary id until the refetch that follows each message. */
function prependExchange(
  messages: ChatMessage[],
  text: string,
  reply: ChatMessage,
): ChatMessage[] {
  const question: ChatMessage = {
    id: `${reply.id}:question`,
    role: 'user',
    text,
    intent: null,
    chips: [],
    createdAt: reply.createdAt,
  };
  const wasRefetched = messages.some(message => message.id === reply.id);
  return wasRefetched ? messages : [reply, question, ...messages];
}

export function useAskAssistant(): Mutation<string, ChatMessage> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: askAssistant,
    meta: { invalidatedKeys: [CHAT_QUERY_KEY] },
    onSuccess(reply, text) {
      AccessibilityInfo.announceForAccessibility(reply.text);
      queryClient.setQueryData<InfiniteData<Page<ChatMessage>>>(
        CHAT_QUERY_KEY,
        data =>
          data && {
            ...data,
            pages: data.pages.map((page, index) =>
              index === 0
                ? { ...page, items: prependExchange(page.items, text, reply) }
                : page,
            ),
          },
      );
    },
  });
}
