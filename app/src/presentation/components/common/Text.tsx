import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { textStyles, type TextVariant } from '../../theme/textStyles';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/themes';

// Large type scales less than body text, as the system's own titles do.
const maxFontScaleByVariant: Partial<Record<TextVariant, number>> = {
  figure: 1.3,
  title: 1.5,
  smallTitle: 1.6,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScaleByVariant[variant]}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}

export function Caption(textProps: TextProps): React.JSX.Element {
  return <Text variant="caption" color="secondaryText" {...textProps} />;
}
