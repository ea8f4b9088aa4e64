import { MAX_FAMILY_MEMBERS } from '@featherline/contract/familyMembers';
import Plus from 'lucide-react-native/icons/plus';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { OptionCard } from '../common/OptionCard';
import { QueryBoundary, type QueryState } from '../common/QueryBoundary';
import { Caption, Text } from '../common/Text';
import { BookingStep } from './BookingStep';

export interface PersonChoice {
  id: string;
  name: string;
  description: string;
}

interface PersonStepProps {
  query: QueryState<PersonChoice[]>;
  personId: string;
  onSelect: (personId: string) => void;
  onAddFamilyMember: () => void;
  onContinue: () => void;
}

/** Chooses among the account holder, who comes first, and their family members. */
export function PersonStep({
  query,
  personId,
  onSelect,
  onAddFamilyMember,
  onContinue,
}: PersonStepProps): React.JSX.Element {
  return (
    <BookingStep
      stepNumber={1}
      title="Who is this visit for?"
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <QueryBoundary query={query} skeletonHeights={[80, 80]}>
        {persons => (
          <Column>
            {persons.map(({ id, name, description }) => (
              <OptionCard
                key={id}
                isSelected={id === personId}
                onSelect={() => onSelect(id)}
              >
                <Avatar name={name} />
                <Column fill gap="none">
                  <Text variant="bodyBold">{name}</Text>
                  <Caption>{description}</Caption>
                </Column>
              </OptionCard>
            ))}
            {persons.length - 1 < MAX_FAMILY_MEMBERS && (
              <Button
                label="Add a family member"
                variant="text"
                icon={Plus}
                requiresConnection
                onPress={onAddFamilyMember}
              />
            )}
          </Column>
        )}
      </QueryBoundary>
    </BookingStep>
  );
}
