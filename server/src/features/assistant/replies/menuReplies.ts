import {
  formatDuration,
  formatPrice,
} from '@featherline/contract/formatting/text';
import type { AssistantContext, MenuService } from '../assistant';
import { hasConcept, isFaqTopic } from '../language/terms';
import {
  buildUnsureReply,
  formatBulletList,
  joinParagraphs,
  listBookChips,
  listCallChips,
  type Question,
  type Reply,
} from './reply';
import {
  addUncertaintyNote,
  formatPatchTestNote,
  UNLISTED_TREATMENT_NOTE,
} from './serviceNotes';
import { selectDiscussedServices, selectMenuSection } from './serviceSelection';

const MAX_LISTED_SERVICES = 12;
const MAX_DESCRIBED_SERVICES = 4;

/** Answers about the services under discussion or, without any, about a section of the menu. */
function buildMenuReply(
  question: Question,
  context: AssistantContext,
  formatAnswer: (services: MenuService[]) => string,
): Reply {
  const { studio, catalog } = context;
  if (catalog.services.length === 0) {
    return buildUnsureReply(studio, 'Our menu isn’t in the app yet.');
  }
  if (question.terms.some(isFaqTopic)) {
    return buildUnsureReply(studio);
  }

  const services = selectDiscussedServices(question, context);
  const patchTestNote = formatPatchTestNote(services, studio);
  return {
    text: joinParagraphs(
      question.serviceMatch.hasUnlistedTreatment &&
        (services.length > 0
          ? 'I can’t find exactly that on our menu, but this may be close.'
          : UNLISTED_TREATMENT_NOTE),
      formatAnswer(
        services.length > 0 ? services : selectMenuSection(question, context),
      ),
      patchTestNote,
    ),
    chips: [
      ...listBookChips(services),
      ...(patchTestNote ? listCallChips(studio) : []),
    ],
    serviceIds: services.map(service => service.id),
  };
}

function formatServiceList(
  heading: string,
  services: MenuService[],
  formatValue: (service: MenuService) => string,
): string {
  return formatBulletList(
    heading,
    services,
    service => `${service.name}: ${formatValue(service)}`,
    MAX_LISTED_SERVICES,
  );
}

function getOnlyService(services: MenuService[]): MenuService | undefined {
  return services.length === 1 ? services[0] : undefined;
}

function formatServicePrice(service: MenuService): string {
  return service.priceCents === 0 ? 'free' : formatPrice(service.priceCents);
}

function formatServiceDuration(service: MenuService): string {
  return formatDuration(service.durationMin);
}

function describeService(service: MenuService): string {
  return `${service.name} is ${formatServicePrice(service)} and takes ${formatServiceDuration(service)}. ${service.description}`.trim();
}

export function buildPriceReply(
  question: Question,
  context: AssistantContext,
): Reply {
  return buildMenuReply(question, context, services => {
    const service = getOnlyService(services);
    return service
      ? `${service.name} is ${formatServicePrice(service)}.`
      : formatServiceList('Here are our prices:', services, formatServicePrice);
  });
}

export function buildDurationReply(
  question: Question,
  context: AssistantContext,
): Reply {
  return buildMenuReply(question, context, services => {
    const service = getOnlyService(services);
    return service
      ? `${service.name} takes about ${formatServiceDuration(service)}.`
      : formatServiceList(
          'Here’s how long to allow:',
          services,
          formatServiceDuration,
        );
  });
}

export function buildServiceInfoReply(
  question: Question,
  context: AssistantContext,
): Reply {
  const { terms } = question;
  const { studio } = context;
  const isAboutMenu =
    hasConcept(terms, 'menu', 'category', 'treatment', 'advice') ||
    selectDiscussedServices(question, context).length > 0;
  if (!isAboutMenu) {
    return buildUnsureReply(studio);
  }
  const reply = buildMenuReply(question, context, services =>
    services.length > MAX_DESCRIBED_SERVICES
      ? formatServiceList('Here’s what we offer:', services, formatServicePrice)
      : joinParagraphs(...services.map(describeService)),
  );
  return addUncertaintyNote(reply, terms, studio);
}

export function buildBookingReply(
  question: Question,
  context: AssistantContext,
): Reply {
  const hasChoices = selectDiscussedServices(question, context).length > 1;
  return buildMenuReply(question, context, services => {
    const service = getOnlyService(services);
    const invitation = `We’d love to see you. I can’t book for you, but tap Book to see the free times${service ? ` for ${service.name}` : ''}.`;
    return hasChoices
      ? formatServiceList(invitation, services, formatServicePrice)
      : invitation;
  });
}
