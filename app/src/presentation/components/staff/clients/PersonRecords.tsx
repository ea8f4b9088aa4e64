import type { ClientPerson } from '@featherline/contract/clients';
import { formatStudioDate } from '@featherline/contract/formatting/studioTime';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pipette from 'lucide-react-native/icons/pipette';
import { labelsByPatchTestResult } from '../../../../domain/patchTests';
import { useStudio } from '../../../hooks/useStudio';
import { RowGroup } from '../../common/Card';
import { ListRow } from '../../common/ListRow';

export function PersonRecords({
  clientId,
  person,
}: {
  clientId: string;
  person: ClientPerson;
}): React.JSX.Element {
  const navigation = useNavigation();
  const { timeZone } = useStudio();
  const [latestTest] = person.patchTests;

  return (
    <RowGroup>
      <ListRow
        icon={NotebookPen}
        title="Staff notes"
        subtitle={person.staffNote || 'None yet'}
        onPress={() =>
          navigation.navigate('StaffNoteForm', { clientId, person })
        }
      />
      <ListRow
        icon={Pipette}
        title="Patch test"
        subtitle={
          latestTest
            ? `${labelsByPatchTestResult[latestTest.result]} on ${formatStudioDate(latestTest.testedAt, timeZone, 'withYear')}`
            : 'None recorded'
        }
        isDestructive={latestTest?.result === 'reaction'}
        onPress={() =>
          navigation.navigate('PatchTestForm', {
            clientId,
            personId: person.id,
          })
        }
      />
    </RowGroup>
  );
}
