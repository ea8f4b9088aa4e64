import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/themes';

// The outlines of assets/mark.svg.
const MARK_PATH = [
  'M3 51C33 25 72 11 117 43C73 16.5 35 30.5 3 51Z',
  'M13.6 40.0Q9.9 31.1 19.1 23.9Q15.8 33.1 13.6 40.0Z',
  'M23.5 34.1Q21.7 22.6 33.1 13.2Q27.3 25.2 23.5 34.1Z',
  'M33.8 29.2Q34.5 16.2 48.3 6.4Q39.7 19.5 33.8 29.2Z',
  'M45.7 25.2Q49.7 12.0 66.0 4.5Q54.1 16.4 45.7 25.2Z',
  'M58.2 23.0Q65.3 11.2 83.0 7.9Q68.5 16.5 58.2 23.0Z',
  'M71.4 22.9Q80.6 13.6 97.4 15.6Q82.3 19.6 71.4 22.9Z',
  'M85.2 25.1Q95.0 19.0 108.2 25.7Q94.9 25.2 85.2 25.1Z',
].join('');

export function BrandMark({
  width,
  color,
}: {
  width: number;
  color: ColorName;
}): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width / 2} viewBox="0 0 120 60">
        <Path d={MARK_PATH} fill={colors[color]} />
      </Svg>
    </View>
  );
}
