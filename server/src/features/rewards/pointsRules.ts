import type { Rewards } from '@featherline/contract/rewards';
import { type Tier, TIERS } from '@featherline/contract/users';

export const minimumPointsByTier: Record<Tier, number> = {
  Bronze: 0,
  Silver: 500,
  Gold: 1500,
};

/** One point per whole dollar. */
export function computeVisitPoints(priceCents: number): number {
  return Math.floor(priceCents / 100);
}

export function getTier(lifetimePoints: number): Tier {
  return (
    TIERS.findLast(tier => lifetimePoints >= minimumPointsByTier[tier]) ??
    'Bronze'
  );
}

export function computeTierStatus(
  lifetimePoints: number,
): Pick<Rewards, 'tier' | 'nextTier' | 'pointsToNextTier' | 'tierProgress'> {
  const tier = getTier(lifetimePoints);
  const nextTier = TIERS[TIERS.indexOf(tier) + 1];
  if (!nextTier) {
    return { tier, nextTier: null, pointsToNextTier: null, tierProgress: 1 };
  }
  const tierStart = minimumPointsByTier[tier];
  const tierEnd = minimumPointsByTier[nextTier];
  return {
    tier,
    nextTier,
    pointsToNextTier: tierEnd - lifetimePoints,
    tierProgress:
      Math.max(0, lifetimePoints - tierStart) / (tierEnd - tierStart),
  };
}
