import { beforeEach } from 'vitest';
import { createRulesAssistant } from '../src/features/assistant/rulesAssistant';
import { createBookableStudio } from './factories';
import { readSuccessBody } from './responses';
import { context } from './testServer';

// Importing this module gives each test the real assistant and a bookable studio.

const assistant = createRulesAssistant();

export let studio;

beforeEach(async () => {
  context.assistant = assistant;
  studio = await createBookableStudio();
});

export async function getReply(text) {
  return readSuccessBody(await studio.client.post('/chat', { text }));
}

export async function getReplyText(text) {
  return (await getReply(text)).text;
}
