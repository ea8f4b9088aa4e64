import { Avatar } from '../common/Avatar';
import { Column } from '../common/Flex';
import { OptionCard } from '../common/OptionCard';
import { Caption, Text } from '../common/Text';

interface PersonOptionProps {
  name: string;
  description: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function PersonOption({
  name,
  description,
  ...optionProps
}: PersonOptionProps): React.JSX.Element {
  return (
    <OptionCard {...optionProps}>
      <Avatar name={name} />
      <Column fill gap="none">
        <Text variant="bodyBold">{name}</Text>
        <Caption>{description}</Caption>
      </Column>
    </OptionCard>
  );
}
