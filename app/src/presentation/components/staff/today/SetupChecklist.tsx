import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useActiveStaffMembers } from '../../../hooks/staff/useStaffMembers';
import { useCurrentUser } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import { useStudio } from '../../../hooks/useStudio';
import { Badge } from '../../common/Badge';
import { RowGroup } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { Section } from '../../common/Section';

/** Shows an admin what a new studio still lacks. */
export function SetupChecklist(): React.ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const studio = useStudio();
  const { data: services } = useServices();
  const team = useActiveStaffMembers();
  const staffMember = team.find(({ userId }) => userId === user.id);
  if (!user.isAdmin || !services || !staffMember) {
    return null;
  }

  const steps = [
    {
      title: 'Add your address and phone',
      isDone: studio.address !== '' && studio.phone !== null,
      open: () => navigation.navigate('StudioForm'),
    },
    {
      title: 'Add a service',
      isDone: services.length > 0,
      open: () => navigation.navigate('ServiceForm', {}),
    },
    {
      title: 'Choose the services you offer',
      isDone: services.some(({ id }) =>
        team.some(({ serviceIds }) => serviceIds.includes(id)),
      ),
      open: () => navigation.navigate('StaffMemberForm', { staffMember }),
    },
    {
      title: 'Set your weekly hours',
      isDone: studio.openingHours.length > 0,
      open: () => navigation.navigate('WeeklyHoursForm', { staffMember }),
    },
  ];
  if (steps.every(step => step.isDone)) {
    return (
      !studio.bookingOpen && (
        <Notice
          tone="warning"
          title="Clients can’t book yet"
          message="In Team, give at least one artist both services and weekly hours."
        />
      )
    );
  }

  return (
    <Section title="Get ready to open">
      <RowGroup>
        {steps.map(({ title, isDone, open }) => (
          <ListRow
            key={title}
            icon={isDone ? CircleCheck : Circle}
            title={title}
            trailing={isDone && <Badge label="Done" tone="success" />}
            onPress={isDone ? undefined : open}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
