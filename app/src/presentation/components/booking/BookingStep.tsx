import { StackActions, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { Column } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Screen, type ScreenProps } from '../layout/Screen';

const STEP_COUNT = 4;

export function BookingStep({
  stepNumber,
  ...screenProps
}: ScreenProps & { stepNumber: number }): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <Screen
      {...screenProps}
      toolbar={
        <>
          <Column fill>
            <ProgressBar
              label={`Step ${stepNumber} of ${STEP_COUNT}`}
              fraction={stepNumber / STEP_COUNT}
            />
          </Column>
          <IconButton
            icon={X}
            label="Close booking"
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
        </>
      }
    />
  );
}
