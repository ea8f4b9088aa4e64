import { BookConfirmScreen } from '../screens/booking/BookConfirmScreen';
import { BookedScreen } from '../screens/booking/BookedScreen';
import { BookPersonScreen } from '../screens/booking/BookPersonScreen';
import { BookServiceScreen } from '../screens/booking/BookServiceScreen';
import { BookTimeScreen } from '../screens/booking/BookTimeScreen';
import { Stack } from './Stack';

/** The screens that open over the client tabs. */
export const clientScreens = (
  <>
    <Stack.Screen name="BookPerson" component={BookPersonScreen} />
    <Stack.Screen name="BookService" component={BookServiceScreen} />
    <Stack.Screen name="BookTime" component={BookTimeScreen} />
    <Stack.Screen name="BookConfirm" component={BookConfirmScreen} />
    <Stack.Screen name="Booked" component={BookedScreen} />
  </>
);
