import type { Intent } from '@featherline/contract/chat';
import type { FaqEntryDetails } from '@featherline/contract/faq';
import type { Assistant, Catalog, Topic } from './assistant';
import { repeatsIntent } from './intents/followUps';
import { createIntentClassifier } from './intents/intentClassifier';
import type { Term } from './language/terms';
import { type CatalogIndex, createCatalogIndex } from './matching/catalogIndex';
import { replyBuildersByIntent } from './replies/replyBuilders';

/** A "Yes" or "No" may not fit the client's wording, so it follows the question that it answers. */
function formatFaqAnswer({ question, answer }: FaqEntryDetails): string {
  return /^(yes|no)\b/i.test(answer) ? `“${question}”\n${answer}` : answer;
}

export function createRulesAssistant(): Assistant {
  const classifyIntent = createIntentClassifier();
  const indexesByCatalog = new WeakMap<Catalog, CatalogIndex>();

  function getCatalogIndex(catalog: Catalog): CatalogIndex {
    const index = indexesByCatalog.get(catalog) ?? createCatalogIndex(catalog);
    indexesByCatalog.set(catalog, index);
    return index;
  }

  function resolveIntent(terms: Term[], previousTopic?: Topic): Intent {
    return previousTopic && repeatsIntent(terms, previousTopic.intent)
      ? previousTopic.intent
      : classifyIntent(terms);
  }

  return {
    async answerQuestion(text, context) {
      const index = getCatalogIndex(context.catalog);
      const terms = index.parseQuestion(text);
      const intent = resolveIntent(terms, context.previousTopic);
      const serviceMatch = index.matchServices(terms);
      const serviceIds = serviceMatch.named.map(service => service.id);

      const faqEntry =
        intent !== 'medical' && index.matchFaqEntry(terms, intent);
      if (faqEntry) {
        return {
          intent: intent === 'out_of_scope' ? 'service_info' : intent,
          serviceIds,
          text: formatFaqAnswer(faqEntry),
          chips: [],
        };
      }

      const buildReply = replyBuildersByIntent[intent];
      const reply = await buildReply({ terms, serviceMatch }, context);
      return { intent, serviceIds, ...reply };
    },
  };
}
