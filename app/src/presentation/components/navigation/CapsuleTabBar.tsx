import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { use } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { ICON_STROKE_WIDTH, radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function createTabOptions(
  title: string,
  TabIcon: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ color, size }) => (
      <TabIcon color={color} size={size} strokeWidth={ICON_STROKE_WIDTH} />
    ),
  };
}

export function CapsuleTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): React.JSX.Element {
  const styles = useStyles();
  const { colors } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.capsule}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const focused = index === state.index;
          const colorName = focused ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              // Tab labels keep their size, as the system's do. A long press shows them enlarged on iOS.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={options?.title}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, focused && styles.focusedTab]}
            >
              {options?.tabBarIcon?.({
                focused,
                color: colors[colorName],
                size: 22,
              })}
              <Text
                variant="tabLabel"
                color={colorName}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {options?.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  // Hides scrolled content below the capsule's centre line.
  backdrop: {
    position: 'absolute',
    top: spacing.xxl,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  capsule: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.elevatedSurface,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  focusedTab: { backgroundColor: colors.primaryContainer },
}));
