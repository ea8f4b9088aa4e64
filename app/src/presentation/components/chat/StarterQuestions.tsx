import { useCurrentUser } from '../../hooks/useAccount';
import { RowGroup } from '../common/Card';
import { Column } from '../common/Flex';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { AssistantAvatar } from './AssistantAvatar';

const STARTER_QUESTIONS = [
  'What are your prices?',
  'Are you open tomorrow?',
  'When is my next visit?',
  'What’s your cancellation policy?',
];

export function StarterQuestions({
  onSelect,
}: {
  onSelect: (question: string) => void;
}): React.JSX.Element {
  const { firstName } = useCurrentUser();
  return (
    <Column gap="screen">
      <Column align="center" gap="sm">
        <AssistantAvatar size={56} />
        <Text variant="smallTitle" align="center">
          Hi {firstName}, how can I help?
        </Text>
        <Text color="secondaryText" align="center">
          Ask about services, aftercare or visits.
        </Text>
      </Column>
      <RowGroup>
        {STARTER_QUESTIONS.map(question => (
          <ListRow
            key={question}
            title={question}
            onPress={() => onSelect(question)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
