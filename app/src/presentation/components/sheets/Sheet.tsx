import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useCallback, useEffect } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/metrics';
import { Column } from '../common/Flex';
import { Text } from '../common/Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** Keeps the sheet open, whatever the user does. */
  isLocked?: boolean;
  onClose: () => void;
}

function SheetHandle(): React.JSX.Element {
  return <View style={useStyles().handle} />;
}

/**
 * A bottom sheet that is open while it is mounted. The Modal gives it the
 * Android back button and keeps screen readers out of the screen behind it.
 */
export function Sheet({
  title,
  isLocked,
  onClose,
  children,
}: SheetProps): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessibilityLabel="Close"
        pressBehavior={isLocked ? 'none' : 'close'}
      />
    ),
    [isLocked],
  );

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => !isLocked && onClose()}
    >
      <GestureHandlerRootView>
        <BottomSheet
          enablePanDownToClose={!isLocked}
          // The default merges the whole sheet into one element for screen readers.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + spacing.xl}
          style={styles.sheet}
          backgroundComponent={null}
          backdropComponent={renderBackdrop}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <Column
              gap="lg"
              style={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.screen },
              ]}
            >
              <Text variant="smallTitle" role="heading">
                {title}
              </Text>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: `0 -1px 0 ${colors.divider}`,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: spacing.screen },
}));
