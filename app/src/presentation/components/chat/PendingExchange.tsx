import Animated from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/metrics';
import { Column, Row } from '../common/Flex';
import { AssistantBubble, UserBubble } from './Bubbles';

const DOT_DELAYS_MS = [0, 150, 300];

const pulseAnimation = {
  animationName: { to: { opacity: 0.25 } },
  animationDuration: 450,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A message that is being sent, and the indicator that stands in for its reply. */
export function PendingExchange({ text }: { text: string }): React.JSX.Element {
  const styles = useStyles();
  return (
    <Column>
      <UserBubble text={text} caption="Sending…" />
      <AssistantBubble>
        <Row
          accessible
          role="progressbar"
          aria-label="The assistant is replying"
          gap="xs"
        >
          {DOT_DELAYS_MS.map(animationDelay => (
            <Animated.View
              key={animationDelay}
              style={[styles.dot, pulseAnimation, { animationDelay }]}
            />
          ))}
        </Row>
      </AssistantBubble>
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.secondaryText,
  },
}));
