import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { ICON_STROKE_WIDTH } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/themes';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'primary',
  size = 20,
  isFilled,
}: IconProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </View>
  );
}

interface IconCircleProps extends IconProps {
  backgroundColor?: ColorName;
}

export function IconCircle({
  size = 40,
  backgroundColor = 'primaryContainer',
  ...iconProps
}: IconCircleProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[backgroundColor],
      }}
    >
      <Icon {...iconProps} size={Math.round(size * 0.46)} />
    </View>
  );
}
