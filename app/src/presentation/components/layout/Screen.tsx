import { useState } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/metrics';
import { Column } from '../common/Flex';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';
import { useContentPadding, useRefreshControl } from './useScrollLayout';

// Leaves room below the focused input for its error message.
const FOCUSED_INPUT_MARGIN = 56;

export interface ScreenProps
  extends ScreenFrameProps, Partial<ScreenTitleProps> {
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: React.ReactNode;
  isRefreshable?: boolean;
}

export function Screen({
  title,
  subtitle,
  titleAction,
  toolbar,
  footer,
  isRefreshable,
  children,
}: ScreenProps): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame toolbar={toolbar}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={isRefreshable ? refreshControl : undefined}
      >
        <Column gap="screen" style={contentPadding}>
          {title ? (
            <ScreenTitle
              title={title}
              subtitle={subtitle}
              titleAction={titleAction}
            />
          ) : null}
          {children}
        </Column>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Column
            gap="sm"
            style={[
              styles.footer,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createStyles(colors => ({
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
