import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/metrics';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  wrap,
  style,
  ...viewProps
}: FlexProps): React.JSX.Element {
  return (
    <View
      {...viewProps}
      style={[
        {
          gap: gap === 'none' ? 0 : spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  style,
  ...flexProps
}: FlexProps): React.JSX.Element {
  return <Column {...flexProps} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
