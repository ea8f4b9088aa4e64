import type { LucideIcon } from 'lucide-react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { IconCircle } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPrimary,
  disabled,
}: IconButtonProps): React.JSX.Element {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()}>
      <IconCircle
        icon={icon}
        size={MIN_TOUCH_SIZE}
        color={isPrimary ? 'onPrimary' : 'text'}
        backgroundColor={isPrimary ? 'primary' : 'surface'}
      />
    </Touchable>
  );
}
