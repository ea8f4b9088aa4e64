import MessageCircle from 'lucide-react-native/icons/message-circle';
import { AddButton } from '../../../components/common/AddButton';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { Column } from '../../../components/common/Flex';
import { Caption, Text } from '../../../components/common/Text';
import { PagedListScreen } from '../../../components/layout/PagedListScreen';
import { useFaqEntries } from '../../../hooks/staff/useFaqEntries';
import type { StackScreenProps } from '../../../navigation/routes';

export function FaqEntriesScreen({
  navigation,
}: StackScreenProps<'FaqEntries'>): React.JSX.Element {
  const entriesQuery = useFaqEntries();

  function openNewEntry(): void {
    navigation.navigate('FaqEntryForm', {});
  }

  return (
    <PagedListScreen
      title="Chat answers"
      subtitle="Teach the assistant more."
      titleAction={<AddButton label="New answer" onPress={openNewEntry} />}
      query={entriesQuery}
      emptyState={
        <EmptyState
          icon={MessageCircle}
          title="No answers yet"
          message="The assistant knows your menu, hours and policies. Add anything else, such as parking."
          action={{ label: 'Add the first answer', onPress: openNewEntry }}
        />
      }
      renderItem={entry => (
        <Card onPress={() => navigation.navigate('FaqEntryForm', { entry })}>
          <Column gap="xs">
            <Text variant="bodyBold">{entry.question}</Text>
            <Caption numberOfLines={2}>{entry.answer}</Caption>
          </Column>
        </Card>
      )}
    />
  );
}
