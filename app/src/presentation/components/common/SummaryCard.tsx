import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/metrics';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Caption, Text } from './Text';

interface SummaryCardProps {
  value: string;
  label: string;
  icon?: LucideIcon;
  onPress?: () => void;
}

/** One figure with its label. It shares a row equally with its siblings. */
export function SummaryCard({
  value,
  label,
  icon,
  onPress,
}: SummaryCardProps): React.JSX.Element {
  return (
    <Card onPress={onPress} style={[styles.card, !icon && styles.compact]}>
      <Column gap="none" accessible={!onPress}>
        <Row gap="xs" justify="space-between">
          <Text
            variant={icon ? 'smallTitle' : 'heading'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {value}
          </Text>
          {icon && <Icon icon={icon} />}
        </Row>
        <Caption maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </Caption>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'stretch', justifyContent: 'flex-start' },
  compact: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
});
