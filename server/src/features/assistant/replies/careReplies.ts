import type { AssistantContext, MenuService } from '../assistant';
import { hasConcept, isFaqTopic } from '../language/terms';
import { listKeptAppointments } from './appointmentReplies';
import {
  buildUnsureReply,
  formatBulletList,
  formatSeries,
  joinParagraphs,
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

const MAX_INSTRUCTION_COUNT = 3;
const MAX_LISTED_SERVICES = 12;

type InstructionKind = 'preparation' | 'aftercare';

/** A question that names no service is taken to be about the client's next visit, or their last one for aftercare. */
async function selectServices(
  kind: InstructionKind,
  question: Question,
  context: AssistantContext,
): Promise<MenuService[]> {
  const discussedServices = selectDiscussedServices(question, context);
  if (
    discussedServices.length > 0 ||
    question.serviceMatch.hasUnlistedTreatment
  ) {
    return discussedServices;
  }
  const menuSection = selectMenuSection(question, context);
  const appointments = await listKeptAppointments(
    context,
    kind === 'preparation' ? 'upcoming' : 'past',
  );
  const [bookedService] = appointments.flatMap(({ serviceId }) =>
    menuSection.filter(service => service.id === serviceId),
  );
  return bookedService ? [bookedService] : menuSection;
}

/** Services with the same instructions share one paragraph. */
function listInstructions(
  kind: InstructionKind,
  services: MenuService[],
): string[] {
  const texts = new Set(services.map(service => service[kind]).filter(Boolean));
  return [...texts].map(text => {
    const names = services
      .filter(service => service[kind] === text)
      .map(service => service.name);
    return `${kind === 'preparation' ? 'Before' : 'After'} ${formatSeries(names)}: ${text}`;
  });
}

async function buildInstructionReply(
  kind: InstructionKind,
  question: Question,
  context: AssistantContext,
): Promise<Reply> {
  const { studio } = context;
  if (question.terms.some(isFaqTopic)) {
    return buildUnsureReply(studio);
  }
  const services = await selectServices(kind, question, context);
  const instructions = listInstructions(kind, services);
  if (
    instructions.length > MAX_INSTRUCTION_COUNT ||
    services.length > MAX_LISTED_SERVICES
  ) {
    return {
      text: formatBulletList(
        'That depends on the service. Which one do you mean?',
        services,
        service => service.name,
        MAX_LISTED_SERVICES,
      ),
      chips: [],
    };
  }

  const patchTestNote =
    kind === 'preparation' && formatPatchTestNote(services, studio);
  const text = joinParagraphs(...instructions, patchTestNote);
  const reply = text
    ? { text, chips: patchTestNote ? listCallChips(studio) : [] }
    : buildUnsureReply(studio, `I don’t have ${kind} notes for that.`);
  return {
    ...addUncertaintyNote(reply, question.terms, studio),
    serviceIds: services.map(service => service.id),
  };
}

function buildPatchTestReply(
  question: Question,
  context: AssistantContext,
): Reply {
  const { studio } = context;
  const discussedServices = selectDiscussedServices(question, context);
  const isGeneral = discussedServices.length === 0;
  if (isGeneral && question.serviceMatch.hasUnlistedTreatment) {
    return buildUnsureReply(studio, UNLISTED_TREATMENT_NOTE);
  }
  const note = formatPatchTestNote(
    isGeneral ? context.catalog.services : discussedServices,
    studio,
  );
  const names = isGeneral
    ? 'anything on our menu'
    : formatSeries(discussedServices.map(service => service.name));
  return {
    text: note ?? `We don’t require a patch test for ${names}.`,
    chips: listCallChips(studio),
    serviceIds: discussedServices.map(service => service.id),
  };
}

export async function buildPreparationReply(
  question: Question,
  context: AssistantContext,
): Promise<Reply> {
  return hasConcept(question.terms, 'patchTest')
    ? buildPatchTestReply(question, context)
    : buildInstructionReply('preparation', question, context);
}

export function buildAftercareReply(
  question: Question,
  context: AssistantContext,
): Promise<Reply> {
  return buildInstructionReply('aftercare', question, context);
}
