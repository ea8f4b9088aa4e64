import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/metrics';
import { Column, Row } from '../common/Flex';
import { Caption, Text } from '../common/Text';
import { AssistantAvatar } from './AssistantAvatar';

export function UserBubble({
  text,
  caption,
}: {
  text: string;
  caption: string;
}): React.JSX.Element {
  const styles = useStyles();
  return (
    <Column align="flex-end" gap="xs">
      <View style={[styles.bubble, styles.userBubble]}>
        <Text color="onPrimary" aria-label={`You: ${text}`}>
          {text}
        </Text>
      </View>
      <Caption>{caption}</Caption>
    </Column>
  );
}

export function AssistantBubble({
  footer,
  children,
}: PropsWithChildren<{ footer?: React.ReactNode }>): React.JSX.Element {
  const styles = useStyles();
  return (
    <Row align="flex-start" gap="sm" style={styles.assistantRow}>
      <AssistantAvatar size={28} />
      <Column fill align="flex-start" gap="sm">
        <View style={[styles.bubble, styles.assistantBubble]}>{children}</View>
        {footer}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  bubble: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  userBubble: {
    maxWidth: '82%',
    marginTop: spacing.sm,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  assistantRow: { paddingRight: spacing.md },
  assistantBubble: {
    maxWidth: '100%',
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
