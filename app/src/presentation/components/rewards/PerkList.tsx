import type { Rewards } from '@featherline/contract/rewards';
import Check from 'lucide-react-native/icons/check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { RowGroup } from '../common/Card';
import { IconCircle } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function PerkList({
  perks,
}: {
  perks: Rewards['perks'];
}): React.ReactNode {
  return (
    perks.length > 0 && (
      <Section title="Perks">
        <RowGroup>
          {perks.map(perk => (
            <ListRow
              key={perk.id}
              leading={
                perk.unlocked ? (
                  <IconCircle
                    icon={Check}
                    size={32}
                    color="success"
                    backgroundColor="successContainer"
                  />
                ) : (
                  <IconCircle
                    icon={LockKeyhole}
                    size={32}
                    color="secondaryText"
                    backgroundColor="divider"
                  />
                )
              }
              title={perk.title}
              subtitle={
                perk.unlocked
                  ? perk.description || 'Yours to enjoy.'
                  : `Unlocks at ${perk.tier}. ${perk.description}`
              }
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
