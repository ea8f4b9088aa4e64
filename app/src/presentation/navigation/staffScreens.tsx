import { MoveAppointmentScreen } from '../screens/staff/bookings/MoveAppointmentScreen';
import { StaffAppointmentScreen } from '../screens/staff/bookings/StaffAppointmentScreen';
import { StaffBookClientScreen } from '../screens/staff/bookings/StaffBookClientScreen';
import { StaffBookFamilyMemberScreen } from '../screens/staff/bookings/StaffBookFamilyMemberScreen';
import { StaffBookPersonScreen } from '../screens/staff/bookings/StaffBookPersonScreen';
import { StaffBookServiceScreen } from '../screens/staff/bookings/StaffBookServiceScreen';
import { StaffBookTimeScreen } from '../screens/staff/bookings/StaffBookTimeScreen';
import { ClientFormScreen } from '../screens/staff/clients/ClientFormScreen';
import { ClientPointsScreen } from '../screens/staff/clients/ClientPointsScreen';
import { ClientScreen } from '../screens/staff/clients/ClientScreen';
import { MergeClientScreen } from '../screens/staff/clients/MergeClientScreen';
import { PatchTestFormScreen } from '../screens/staff/clients/PatchTestFormScreen';
import { PointsChangeFormScreen } from '../screens/staff/clients/PointsChangeFormScreen';
import { StaffNoteFormScreen } from '../screens/staff/clients/StaffNoteFormScreen';
import { FaqEntriesScreen } from '../screens/staff/faq/FaqEntriesScreen';
import { FaqEntryFormScreen } from '../screens/staff/faq/FaqEntryFormScreen';
import { PerkFormScreen } from '../screens/staff/more/PerkFormScreen';
import { PerksScreen } from '../screens/staff/more/PerksScreen';
import { ReviewsScreen } from '../screens/staff/more/ReviewsScreen';
import { StudioFormScreen } from '../screens/staff/more/StudioFormScreen';
import { ServiceFormScreen } from '../screens/staff/services/ServiceFormScreen';
import { DaysOffFormScreen } from '../screens/staff/team/DaysOffFormScreen';
import { NewStaffMemberScreen } from '../screens/staff/team/NewStaffMemberScreen';
import { StaffMemberFormScreen } from '../screens/staff/team/StaffMemberFormScreen';
import { StaffMemberScreen } from '../screens/staff/team/StaffMemberScreen';
import { TimeOffFormScreen } from '../screens/staff/team/TimeOffFormScreen';
import { WeeklyHoursFormScreen } from '../screens/staff/team/WeeklyHoursFormScreen';
import { FlaggedAppointmentsScreen } from '../screens/staff/today/FlaggedAppointmentsScreen';
import { Stack } from './Stack';

/** The screens that exist only for a user with the staff role. */
export const staffScreens = (
  <>
    <Stack.Screen
      name="FlaggedAppointments"
      component={FlaggedAppointmentsScreen}
    />
    <Stack.Screen name="StaffAppointment" component={StaffAppointmentScreen} />
    <Stack.Screen name="MoveAppointment" component={MoveAppointmentScreen} />
    <Stack.Screen name="StaffBookClient" component={StaffBookClientScreen} />
    <Stack.Screen name="StaffBookPerson" component={StaffBookPersonScreen} />
    <Stack.Screen
      name="StaffBookFamilyMember"
      component={StaffBookFamilyMemberScreen}
    />
    <Stack.Screen name="StaffBookService" component={StaffBookServiceScreen} />
    <Stack.Screen name="StaffBookTime" component={StaffBookTimeScreen} />
    <Stack.Screen name="Client" component={ClientScreen} />
    <Stack.Screen name="ClientForm" component={ClientFormScreen} />
    <Stack.Screen name="MergeClient" component={MergeClientScreen} />
    <Stack.Screen name="ClientPoints" component={ClientPointsScreen} />
    <Stack.Screen name="PointsChangeForm" component={PointsChangeFormScreen} />
    <Stack.Screen name="StaffNoteForm" component={StaffNoteFormScreen} />
    <Stack.Screen name="PatchTestForm" component={PatchTestFormScreen} />
    <Stack.Screen name="ServiceForm" component={ServiceFormScreen} />
    <Stack.Screen name="NewStaffMember" component={NewStaffMemberScreen} />
    <Stack.Screen name="StaffMember" component={StaffMemberScreen} />
    <Stack.Screen name="StaffMemberForm" component={StaffMemberFormScreen} />
    <Stack.Screen name="WeeklyHoursForm" component={WeeklyHoursFormScreen} />
    <Stack.Screen name="DaysOffForm" component={DaysOffFormScreen} />
    <Stack.Screen name="TimeOffForm" component={TimeOffFormScreen} />
    <Stack.Screen name="StudioForm" component={StudioFormScreen} />
    <Stack.Screen name="Perks" component={PerksScreen} />
    <Stack.Screen name="PerkForm" component={PerkFormScreen} />
    <Stack.Screen name="Reviews" component={ReviewsScreen} />
    <Stack.Screen name="FaqEntries" component={FaqEntriesScreen} />
    <Stack.Screen name="FaqEntryForm" component={FaqEntryFormScreen} />
  </>
);
