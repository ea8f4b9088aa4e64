import type { BrowStyle } from '@featherline/contract/browTryOns';
import Ruler from 'lucide-react-native/icons/ruler';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  formatToneAndThickness,
  labelsByBrowShape,
} from '../../../domain/brows/labels';
import { cameraColors } from '../../theme/browColors';
import { createStyles } from '../../theme/createStyles';
import {
  COMPACT_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../../theme/metrics';
import { Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface PreviewHeaderProps {
  browStyle: BrowStyle;
  showsMappingLines: boolean;
  onToggleMappingLines: () => void;
}

export function PreviewHeader({
  browStyle,
  showsMappingLines,
  onToggleMappingLines,
}: PreviewHeaderProps): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toggleColor = showsMappingLines ? 'onPrimary' : 'text';

  return (
    <>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <Row justify="space-between" gap="sm" style={styles.header}>
        <View accessible role="heading" style={[styles.pill, styles.title]}>
          <Text
            variant="captionBold"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {labelsByBrowShape[browStyle.shapeId]}
          </Text>
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {formatToneAndThickness(browStyle)}
          </Text>
        </View>
        <Touchable
          role="switch"
          aria-label="Mapping lines"
          aria-checked={showsMappingLines}
          style={[styles.pill, showsMappingLines && styles.activeToggle]}
          onPress={onToggleMappingLines}
        >
          <Row gap="sm">
            <Icon icon={Ruler} color={toggleColor} size={18} />
            <Text
              variant="captionBold"
              color={toggleColor}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              Lines
            </Text>
          </Row>
        </Touchable>
      </Row>
    </>
  );
}

const useStyles = createStyles(colors => ({
  statusBar: { backgroundColor: cameraColors.control },
  header: { paddingTop: spacing.md, paddingHorizontal: spacing.md },
  pill: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: cameraColors.control,
  },
  title: { flexShrink: 1, paddingHorizontal: spacing.screen },
  activeToggle: { backgroundColor: colors.primary },
}));
