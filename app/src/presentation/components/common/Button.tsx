import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/useConnection';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/themes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'inverse'
  | 'destructive'
  | 'text'
  | 'destructiveText';

const colorsByVariant: Record<
  ButtonVariant,
  { background?: ColorName; content: ColorName }
> = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primaryContainer', content: 'primary' },
  inverse: { background: 'background', content: 'primary' },
  destructive: { background: 'errorContainer', content: 'error' },
  text: { content: 'primary' },
  destructiveText: { content: 'error' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Shares the free width of a row. */
  grow?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  /** Disables the button while offline. The offline banner gives the reason. */
  requiresConnection?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  grow,
  isLoading,
  disabled,
  requiresConnection,
}: ButtonProps): React.JSX.Element {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { background, content } = colorsByVariant[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading || (requiresConnection && isOffline)}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        grow && styles.grow,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} color={content} size={18} />
      )}
      <Text variant="bodyBold" color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  grow: { flexGrow: 1 },
});
