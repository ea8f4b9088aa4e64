import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Button, type ButtonProps } from './Button';
import { Column } from './Flex';
import { IconCircle } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): React.JSX.Element {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IconCircle icon={icon} size={64} />
      <Column gap="xs" style={styles.text}>
        <Text variant="smallTitle" align="center" role="heading">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl },
  text: { width: '100%', maxWidth: 300 },
});
