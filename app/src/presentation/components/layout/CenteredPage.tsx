import type { PropsWithChildren } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/metrics';

/** A full page outside the navigator. */
export function CenteredPage({
  children,
}: PropsWithChildren): React.JSX.Element {
  return <SafeAreaView style={useStyles().page}>{children}</SafeAreaView>;
}

const useStyles = createStyles(colors => ({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.screen,
    backgroundColor: colors.background,
  },
}));
