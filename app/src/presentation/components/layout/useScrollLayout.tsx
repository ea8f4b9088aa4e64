import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useQueryClient } from '@tanstack/react-query';
import { use, useState } from 'react';
import { RefreshControl, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** Returns padding that keeps scrolling content clear of the tab bar or the home indicator. */
export function useContentPadding(): ViewStyle {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return {
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingBottom: (tabBarHeight ?? insets.bottom) + spacing.xl,
  };
}

/** Returns a pull-to-refresh control that refetches every query in use. */
export function useRefreshControl(): React.JSX.Element {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.elevatedSurface}
    />
  );
}
