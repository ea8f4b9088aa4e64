import type { Perk } from '@featherline/contract/rewards';
import { TIERS } from '@featherline/contract/users';
import Gift from 'lucide-react-native/icons/gift';
import { AddButton } from '../../../components/common/AddButton';
import { RowGroup } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';
import { QueryBoundary } from '../../../components/common/QueryBoundary';
import { Section } from '../../../components/common/Section';
import { Screen } from '../../../components/layout/Screen';
import { usePerks } from '../../../hooks/staff/usePerks';
import type { StackScreenProps } from '../../../navigation/routes';

export function PerksScreen({
  navigation,
}: StackScreenProps<'Perks'>): React.JSX.Element {
  function openForm(perk?: Perk): void {
    navigation.navigate('PerkForm', { perk });
  }

  return (
    <Screen
      title="Perks"
      subtitle="Higher tiers keep the lower tiers’ perks."
      titleAction={<AddButton label="New perk" onPress={openForm} />}
      isRefreshable
    >
      <QueryBoundary query={usePerks()}>
        {perks =>
          perks.length === 0 ? (
            <EmptyState
              icon={Gift}
              title="No perks yet"
              message="Give regulars a reason to reach the next tier."
              action={{ label: 'Add a perk', onPress: openForm }}
            />
          ) : (
            TIERS.filter(tier => perks.some(perk => perk.tier === tier)).map(
              tier => (
                <Section key={tier} title={tier}>
                  <RowGroup>
                    {perks
                      .filter(perk => perk.tier === tier)
                      .map(perk => (
                        <ListRow
                          key={perk.id}
                          title={perk.title}
                          subtitle={perk.description}
                          onPress={() => openForm(perk)}
                        />
                      ))}
                  </RowGroup>
                </Section>
              ),
            )
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
