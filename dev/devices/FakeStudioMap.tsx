import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Column } from '../../app/src/presentation/components/common/Flex';
import { IconCircle } from '../../app/src/presentation/components/common/Icon';
import { useTheme } from '../../app/src/presentation/theme/ThemeProvider';

const STREETS =
  'M0 30L400 0M0 100L400 70M0 170L400 140M40 0L60 140M150 0L170 140M260 0L280 140M350 0L370 140';

/** A drawn street grid in place of the system's map. */
export function FakeStudioMap(): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Column fill align="center" justify="center" aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 140"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={400} height={140} fill={colors.divider} />
        <Path d={STREETS} stroke={colors.background} strokeWidth={8} />
      </Svg>
      <IconCircle icon={MapPin} color="onPrimary" backgroundColor="primary" />
    </Column>
  );
}
