import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  role,
  isSelected,
  onPress,
}: ChipProps): React.JSX.Element {
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {role === 'checkbox' && (
        <Icon icon={isSelected ? Check : Plus} color={contentColor} size={16} />
      )}
      <Text variant="captionBold" color={contentColor}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
