import { formatCount } from '@featherline/contract/formatting/text';
import {
  BIRTHDAY_POINTS,
  REVIEW_POINTS,
  type Rewards,
} from '@featherline/contract/rewards';
import { type Tier, TIERS } from '@featherline/contract/users';
import { minimumPointsByTier } from '../../rewards/pointsRules';
import type { AssistantContext } from '../assistant';
import { hasWord } from '../language/terms';
import {
  formatBulletList,
  formatContactRequest,
  joinParagraphs,
  listCallChips,
  type Question,
  type Reply,
} from './reply';

const PERK_WORDS = ['perk', 'benefit', 'membership', 'freebie'];
const EARNING_WORDS = [
  'earn',
  'birthday',
  'review',
  'work',
  'loyalty',
  'program',
  'per',
];
const REDEMPTION_WORDS = ['redeem', 'use', 'spend', 'cash', 'pay', 'worth'];
const UNCOVERED_WORDS = [
  'expire',
  'refer',
  'referral',
  'miss',
  'wrong',
  'didnt',
  'share',
  'transfer',
];

const EARNING_RULES = `You earn 1 point per dollar on each completed visit, ${REVIEW_POINTS} for reviewing it, and ${BIRTHDAY_POINTS} on your birthday if it’s in your profile.`;

function describeBalance({
  points,
  tier,
  nextTier,
  pointsToNextTier,
}: Rewards): string {
  const balance = `You have ${formatCount(points, 'point')} and you’re a ${tier} member.`;
  return pointsToNextTier === null
    ? balance
    : `${balance} ${nextTier} is ${formatCount(pointsToNextTier, 'point')} away.`;
}

function describeTier(tier: Tier, { perks }: Rewards): string {
  const tierPerks = perks.filter(perk => perk.tier === tier);
  const minimumPoints = minimumPointsByTier[tier];
  const threshold =
    minimumPoints > 0
      ? `${tier} starts at ${formatCount(minimumPoints, 'point')} earned.`
      : `Everyone starts at ${tier}.`;
  return tierPerks.length > 0
    ? formatBulletList(`${threshold} Its perks:`, tierPerks, perk => perk.title)
    : threshold;
}

export async function buildRewardsReply(
  { terms }: Question,
  context: AssistantContext,
): Promise<Reply> {
  const rewards = await context.getRewards();
  const tiers = TIERS.filter(tier => hasWord(terms, tier.toLowerCase()));
  if (tiers.length === 0 && hasWord(terms, ...PERK_WORDS)) {
    tiers.push(rewards.tier);
  }
  const needsStaff = hasWord(terms, ...UNCOVERED_WORDS);

  return {
    text: joinParagraphs(
      ...tiers.map(tier => describeTier(tier, rewards)),
      hasWord(terms, ...EARNING_WORDS) && EARNING_RULES,
      describeBalance(rewards),
      hasWord(terms, ...REDEMPTION_WORDS) &&
        'To redeem points, just ask the team at your visit.',
      needsStaff &&
        `I’m not sure about the rest, so please ${formatContactRequest(context.studio)}.`,
    ),
    chips: needsStaff ? listCallChips(context.studio) : [],
  };
}
