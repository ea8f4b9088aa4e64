import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children?: React.ReactNode;
}

/** The base of every control: a thumb-sized target that shows presses and its disabled state. */
export function Touchable({
  role = 'button',
  // Android keeps a view disabled when the prop goes from true to undefined.
  disabled = false,
  style,
  ...pressableProps
}: TouchableProps): React.JSX.Element {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
