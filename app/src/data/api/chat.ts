import type { ChatMessage } from '@featherline/contract/chat';
import type { Page } from '@featherline/contract/common';
import { getJson, sendJson } from '../apiClient';

export function fetchChatMessages(cursor?: string): Promise<Page<ChatMessage>> {
  return getJson('/chat', { cursor });
}

/** Resolves to the assistant's reply. */
export function askAssistant(text: string): Promise<ChatMessage> {
  return sendJson('POST', '/chat', { text });
}
