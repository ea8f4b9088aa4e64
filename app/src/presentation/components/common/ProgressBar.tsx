import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/themes';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
}: ProgressBarProps): React.JSX.Element {
  const backgroundColor = useTheme().colors[color];
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]}
      />
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  track: { opacity: 0.18 },
});
