import { MAX_FAMILY_MEMBERS } from '@featherline/contract/familyMembers';
import type { AssistantContext } from '../assistant';
import { hasConcept, isFaqTopic } from '../language/terms';
import {
  BOOK_CHIP,
  buildUnsureReply,
  formatContactRequest,
  joinParagraphs,
  listCallChips,
  type Question,
  type Reply,
  VISITS_CHIP,
} from './reply';

const CAPABILITIES = 'services, prices, hours, aftercare and your visits';

export function buildLocationReply(
  { terms }: Question,
  { studio }: AssistantContext,
): Reply {
  if (!studio.address) {
    return buildUnsureReply(studio, 'Our address isn’t in the app yet.');
  }
  const needsStaff = terms.some(isFaqTopic);
  return {
    text: joinParagraphs(
      `You’ll find us at ${studio.address}.`,
      needsStaff &&
        `I’m not sure about parking or access, so please ${formatContactRequest(studio)}.`,
    ),
    chips: [
      { type: 'directions', label: 'Directions' },
      ...(needsStaff ? listCallChips(studio) : []),
    ],
  };
}

export function buildContactReply(
  _question: Question,
  { studio }: AssistantContext,
): Reply {
  return {
    text: studio.phone
      ? `You can ${formatContactRequest(studio)}. I can’t pass on messages, but the team will be glad to help.`
      : `Our phone number isn’t in the app yet. Please ${formatContactRequest(studio)}.`,
    chips: listCallChips(studio),
  };
}

export function buildCancellationPolicyReply(
  { terms }: Question,
  { studio }: AssistantContext,
): Reply {
  return {
    text: joinParagraphs(
      studio.cancellationPolicy,
      terms.some(isFaqTopic) &&
        `If that doesn’t answer it, please ${formatContactRequest(studio)}.`,
    ),
    chips: [VISITS_CHIP, ...listCallChips(studio)],
  };
}

export function buildLatePolicyReply(
  _question: Question,
  { studio }: AssistantContext,
): Reply {
  return {
    text: joinParagraphs(
      studio.latePolicy,
      studio.phone !== null &&
        `The team doesn’t see this chat, so to let them know, ${formatContactRequest(studio)}.`,
    ),
    chips: listCallChips(studio),
  };
}

export function buildFamilyReply(
  { terms }: Question,
  { studio }: AssistantContext,
): Reply {
  const needsStaff = hasConcept(terms, 'age', 'arrive', 'preparation');
  return {
    text: joinParagraphs(
      needsStaff &&
        `I’m not sure about our rules on age or guests, so please ${formatContactRequest(studio)}.`,
      `You can book for up to ${MAX_FAMILY_MEMBERS} family members, and they don’t need their own login. Add or edit them under Account, then choose who the visit is for when you book.`,
    ),
    chips: [BOOK_CHIP, ...(needsStaff ? listCallChips(studio) : [])],
  };
}

export function buildMedicalReply(
  { terms }: Question,
  { studio }: AssistantContext,
): Reply {
  const referral = `I can’t give medical advice. Please check with a doctor or pharmacist, and ${formatContactRequest(studio)} so your artist knows.`;
  return {
    text: hasConcept(terms, 'emergency')
      ? joinParagraphs(
          'Trouble breathing or seeing needs emergency care. Call your local emergency number or go to an emergency room now.',
          referral,
        )
      : joinParagraphs(
          referral,
          'If you have any trouble breathing or seeing, get emergency care right away.',
        ),
    chips: listCallChips(studio),
  };
}

export function buildGreetingReply(
  { terms }: Question,
  { studio }: AssistantContext,
): Reply {
  const isClosing =
    hasConcept(terms, 'thanks', 'farewell') && !hasConcept(terms, 'greeting');
  return {
    text: isClosing
      ? 'Any time! I’m here if you need anything else.'
      : `Hi! I’m the ${studio.name} assistant. Ask me about ${CAPABILITIES}.`,
    chips: [],
  };
}

export function buildOutOfScopeReply(
  _question: Question,
  { studio }: AssistantContext,
): Reply {
  return {
    text: `Sorry, I’m not sure about that one. I can help with our ${CAPABILITIES}. For anything else, please ${formatContactRequest(studio)}.`,
    chips: listCallChips(studio),
    serviceIds: [],
  };
}
