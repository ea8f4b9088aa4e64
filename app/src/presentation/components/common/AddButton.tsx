import Plus from 'lucide-react-native/icons/plus';
import { useIsOffline } from '../../hooks/useConnection';
import { IconButton } from './IconButton';

export function AddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): React.JSX.Element {
  return (
    <IconButton
      icon={Plus}
      label={label}
      isPrimary
      disabled={useIsOffline()}
      onPress={onPress}
    />
  );
}
