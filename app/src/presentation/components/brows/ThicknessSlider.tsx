import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { formatThickness } from '../../../domain/brows/labels';
import { cameraColors } from '../../theme/browColors';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Row } from '../common/Flex';
import { Text } from '../common/Text';

// The native sliders report 32-bit floats, so the slider works in whole percentages.
const MAX_PERCENT = 100;
const STEP_PERCENT = 5;

interface ThicknessSliderProps {
  thickness: number;
  onChange: (thickness: number) => void;
}

export function ThicknessSlider({
  thickness,
  onChange,
}: ThicknessSliderProps): React.JSX.Element {
  const { colors } = useTheme();
  const percent = Math.round(thickness * MAX_PERCENT);

  return (
    <Row>
      <Text
        variant="captionBold"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        Thickness
      </Text>
      <Slider
        accessibilityLabel="Thickness"
        accessibilityValue={{ text: formatThickness(thickness) }}
        aria-valuenow={percent}
        tapToSeek
        value={percent}
        maximumValue={MAX_PERCENT}
        step={STEP_PERCENT}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={cameraColors.track}
        thumbTintColor={colors.text}
        style={styles.slider}
        onValueChange={value => onChange(Math.round(value) / MAX_PERCENT)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
