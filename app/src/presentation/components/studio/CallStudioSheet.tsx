import { useStudio } from '../../hooks/useStudio';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { Text } from '../common/Text';
import { Sheet } from '../sheets/Sheet';
import { CallButton } from './CallButton';

export function CallStudioSheet({
  message,
  onClose,
}: {
  message: string;
  onClose: () => void;
}): React.JSX.Element {
  const { phone } = useStudio();
  return (
    <Sheet title="Please call us" onClose={onClose}>
      <Text color="secondaryText">{message}</Text>
      <Column gap="xs">
        <CallButton
          phoneNumber={phone}
          label="Call the studio"
          variant="primary"
        />
        <Button label="Not now" variant="text" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
