import {
  type FaceShape,
  faceShapeSchema,
} from '@featherline/contract/browTryOns';
import Svg, { Path } from 'react-native-svg';
import { labelsByFaceShape } from '../../../domain/brows/labels';
import { createStyles } from '../../theme/createStyles';
import {
  COMPACT_MAX_FONT_SCALE,
  ICON_STROKE_WIDTH,
  radius,
  spacing,
} from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Row } from '../common/Flex';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const iconPathsByFaceShape: Record<FaceShape, string> = {
  oval: 'M18 3C25 3 29 8 29 16C29 25 24 33 18 33C12 33 7 25 7 16C7 8 11 3 18 3Z',
  round:
    'M18 4.5C26 4.5 31 10 31 18C31 26 25 31.5 18 31.5C11 31.5 5 26 5 18C5 10 10 4.5 18 4.5Z',
  square:
    'M13 4.5H23Q30 4.5 30 12V23Q30 31.5 21 31.5H15Q6 31.5 6 23V12Q6 4.5 13 4.5Z',
  heart:
    'M18 6.5C23 2 30.5 4 30.5 13C30.5 21 23 33 18 33C13 33 5.5 21 5.5 13C5.5 4 13 2 18 6.5Z',
  long: 'M18 1.5Q27 1.5 27 11V22C27 30 23 34.5 18 34.5C13 34.5 9 30 9 22V11Q9 1.5 18 1.5Z',
};

interface FaceShapePickerProps {
  faceShape: FaceShape | null;
  onChange: (faceShape: FaceShape) => void;
}

export function FaceShapePicker({
  faceShape,
  onChange,
}: FaceShapePickerProps): React.JSX.Element {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Row role="radiogroup" aria-label="Face shape" gap="xs">
      {faceShapeSchema.options.map(option => {
        const colorName = option === faceShape ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === faceShape}
            style={[
              styles.option,
              option === faceShape && styles.selectedOption,
            ]}
            onPress={() => onChange(option)}
          >
            <Svg width={36} height={36}>
              <Path
                d={iconPathsByFaceShape[option]}
                fill="none"
                stroke={colors[colorName]}
                strokeWidth={ICON_STROKE_WIDTH}
                strokeLinejoin="round"
              />
            </Svg>
            <Text
              variant="tabLabel"
              color={colorName}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {labelsByFaceShape[option]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
