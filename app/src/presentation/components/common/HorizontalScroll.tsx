import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';

/** A row that scrolls out to the screen's edges. */
export function HorizontalScroll(
  scrollViewProps: ScrollViewProps & { ref?: Ref<ScrollView> },
): React.JSX.Element {
  return (
    <ScrollView
      {...scrollViewProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { paddingHorizontal: spacing.screen, gap: spacing.sm },
});
