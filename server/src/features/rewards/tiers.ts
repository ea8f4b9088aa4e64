import type { Tier } from '@featherline/contract/users';

export const minimumPointsByTier: Record<Tier, number> = {
  Bronze: 0,
  Silver: 500,
  Gold: 1500,
};

export function getTier(lifetimePoints: number): Tier {
  if (lifetimePoints >= minimumPointsByTier.Gold) {
    return 'Gold';
  }
  return lifetimePoints >= minimumPointsByTier.Silver ? 'Silver' : 'Bronze';
}
