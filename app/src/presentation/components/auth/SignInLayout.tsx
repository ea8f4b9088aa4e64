import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/metrics';
import { BrandMark } from '../common/BrandMark';
import { Column } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { ScreenTitle, type ScreenTitleProps } from '../layout/ScreenTitle';

// Keeps the button below the focused input above the keyboard.
const FOCUSED_INPUT_MARGIN = 140;

interface SignInLayoutProps extends PropsWithChildren, ScreenTitleProps {
  onBack?: () => void;
}

export function SignInLayout({
  onBack,
  children,
  ...titleProps
}: SignInLayoutProps): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column
          align="center"
          justify="center"
          gap="none"
          style={styles.header}
        >
          <BrandMark width={132} color="onBrand" />
          <Text variant="figure" color="onBrand">
            Featherline
          </Text>
          <Text variant="caption" color="onBrand" style={styles.tagline}>
            BROWS & LASHES
          </Text>
        </Column>
        {onBack && (
          <View style={styles.backButton}>
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
          </View>
        )}
        <Column
          gap="screen"
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <ScreenTitle {...titleProps} />
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1 },
  header: { flexGrow: 1, paddingVertical: spacing.xl },
  tagline: { letterSpacing: 3 },
  backButton: { position: 'absolute', top: spacing.sm, left: spacing.screen },
  sheet: {
    minHeight: 440,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
