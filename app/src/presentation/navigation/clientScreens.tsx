import { IdentifierChangeScreen } from '../screens/account/IdentifierChangeScreen';
import { NotificationSettingsScreen } from '../screens/account/NotificationSettingsScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { ProfileFormScreen } from '../screens/account/ProfileFormScreen';
import { SignInDetailsScreen } from '../screens/account/SignInDetailsScreen';
import { StudioScreen } from '../screens/account/StudioScreen';
import { AppointmentScreen } from '../screens/appointments/AppointmentScreen';
import { ReviewFormScreen } from '../screens/appointments/ReviewFormScreen';
import { BookConfirmScreen } from '../screens/booking/BookConfirmScreen';
import { BookedScreen } from '../screens/booking/BookedScreen';
import { BookPersonScreen } from '../screens/booking/BookPersonScreen';
import { BookServiceScreen } from '../screens/booking/BookServiceScreen';
import { BookTimeScreen } from '../screens/booking/BookTimeScreen';
import { BrowRecommendationScreen } from '../screens/brows/BrowRecommendationScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { FamilyMemberFormScreen } from '../screens/family/FamilyMemberFormScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { Stack } from './Stack';

/** The screens that open over the client tabs. */
export const clientScreens = (
  <>
    <Stack.Screen name="BookPerson" component={BookPersonScreen} />
    <Stack.Screen name="BookService" component={BookServiceScreen} />
    <Stack.Screen name="BookTime" component={BookTimeScreen} />
    <Stack.Screen name="BookConfirm" component={BookConfirmScreen} />
    <Stack.Screen name="Booked" component={BookedScreen} />
    <Stack.Screen name="Appointment" component={AppointmentScreen} />
    <Stack.Screen name="ReviewForm" component={ReviewFormScreen} />
    <Stack.Screen
      name="BrowRecommendation"
      component={BrowRecommendationScreen}
    />
    <Stack.Screen name="Family" component={FamilyScreen} />
    <Stack.Screen name="FamilyMemberForm" component={FamilyMemberFormScreen} />
    <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
    <Stack.Screen name="SignInDetails" component={SignInDetailsScreen} />
    <Stack.Screen name="IdentifierChange" component={IdentifierChangeScreen} />
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
    <Stack.Screen name="Studio" component={StudioScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Chat" component={ChatScreen} />
  </>
);
