import Phone from 'lucide-react-native/icons/phone';
import { useCallPhoneNumber } from '../../hooks/useStudioLinks';
import { Button, type ButtonProps } from '../common/Button';

export function CallButton({
  phoneNumber,
  label = 'Call',
  variant = 'secondary',
}: Partial<ButtonProps> & { phoneNumber: string | null }): React.ReactNode {
  const callPhoneNumber = useCallPhoneNumber();
  return (
    phoneNumber !== null && (
      <Button
        label={label}
        variant={variant}
        icon={Phone}
        isCompact
        grow
        onPress={() => callPhoneNumber(phoneNumber)}
      />
    )
  );
}
