import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../../hooks/useConnection';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/metrics';
import { Row } from '../common/Flex';
import { IconButton } from '../common/IconButton';
import { OfflineBanner } from './OfflineBanner';

export interface ScreenFrameProps extends PropsWithChildren {
  /** Shown beside the back button. */
  toolbar?: React.ReactNode;
}

function useIsPushedScreen(): boolean {
  const { key } = useRoute();
  return useNavigationState(
    state => state.type === 'stack' && state.routes[0]?.key !== key,
  );
}

/** The fixed parts of a screen: the top inset, the back button and the offline banner. */
export function ScreenFrame({
  toolbar,
  children,
}: ScreenFrameProps): React.JSX.Element {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isPushedScreen = useIsPushedScreen();
  const isOffline = useIsOffline();

  return (
    <View
      style={[
        styles.frame,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isPushedScreen && (
        <Row gap="lg" style={styles.toolbar}>
          <IconButton
            icon={ChevronLeft}
            label="Back"
            onPress={navigation.goBack}
          />
          {toolbar}
        </Row>
      )}
      {isOffline && <OfflineBanner />}
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: { flex: 1, backgroundColor: colors.background },
  toolbar: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
}));
