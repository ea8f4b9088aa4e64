import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { radius } from '../../theme/metrics';
import { Column } from './Flex';

const FADE_DURATION_MS = 700;
const DELAY_PER_BLOCK_MS = 120;

function SkeletonBlock({
  height,
  index,
}: {
  height: number;
  index: number;
}): React.JSX.Element {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withDelay(
        index * DELAY_PER_BLOCK_MS,
        withRepeat(withTiming(0.4, { duration: FADE_DURATION_MS }), -1, true),
      ),
    );
  }, [index, opacity]);

  return (
    <Animated.View style={[useStyles().block, { height }, animatedStyle]} />
  );
}

/** Shimmering placeholder blocks, one for each of `heights`. */
export function Skeleton({
  heights = [88, 88, 88],
}: {
  heights?: number[];
}): React.JSX.Element {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} index={index} />
      ))}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  block: { borderRadius: radius.card, backgroundColor: colors.skeleton },
}));
