import type { BrowStyle } from '@featherline/contract/browTryOns';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { cameraColors } from '../../theme/browColors';
import { radius, spacing } from '../../theme/metrics';
import { Row } from '../common/Flex';
import { ShapeCarousel } from './ShapeCarousel';
import { ThicknessSlider } from './ThicknessSlider';
import { TonePicker } from './TonePicker';

interface StylePanelProps extends PropsWithChildren {
  browStyle: BrowStyle;
  onChange: (changes: Partial<BrowStyle>) => void;
}

/** The controls that float over the bottom of the preview. `children` are its actions. */
export function StylePanel({
  browStyle,
  onChange,
  children,
}: StylePanelProps): React.JSX.Element {
  const tabBarHeight = useBottomTabBarHeight();

  return (
    <View style={[styles.panel, { paddingBottom: tabBarHeight + spacing.md }]}>
      <ShapeCarousel
        shapeId={browStyle.shapeId}
        onChange={shapeId => onChange({ shapeId })}
      />
      <View style={styles.content}>
        <ThicknessSlider
          thickness={browStyle.thickness}
          onChange={thickness => onChange({ thickness })}
        />
        <TonePicker
          tone={browStyle.tone}
          onChange={tone => onChange({ tone })}
        />
        <Row wrap gap="sm" style={styles.actions}>
          {children}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: cameraColors.control,
  },
  content: { paddingHorizontal: spacing.screen },
  actions: { marginTop: spacing.sm },
});
