import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { colorsByTone, type Tone } from '../../theme/tones';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({
  label,
  tone = 'info',
  icon,
}: BadgeProps): React.JSX.Element {
  const { colors } = useTheme();
  const { background, content } = colorsByTone[tone];
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon icon={icon} color={content} size={14} />}
      <Text variant="captionBold" color={content}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
});
