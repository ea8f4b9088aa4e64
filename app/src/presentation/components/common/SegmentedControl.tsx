import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from '../../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): React.JSX.Element {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="bodyBold"
              color={isSelected ? 'primary' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selected: {
    backgroundColor: colors.elevatedSurface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
