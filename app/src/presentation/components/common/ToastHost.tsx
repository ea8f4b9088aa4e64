import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { getErrorMessage } from '../../../data/ApiError';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/metrics';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export function showToast(
  message: string,
  type: 'success' | 'error' = 'success',
): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

function ToastBody({
  type,
  text1,
}: ToastConfigParams<unknown>): React.JSX.Element {
  return (
    <Row gap="sm" style={useStyles().toast}>
      <Icon
        icon={type === 'error' ? CircleAlert : CircleCheck}
        color="background"
      />
      <Text variant="bodyBold" color="background">
        {text1}
      </Text>
    </Row>
  );
}

function renderToast(params: ToastConfigParams<unknown>): React.ReactNode {
  return params.isVisible && <ToastBody {...params} />;
}

const toastConfig: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): React.JSX.Element {
  return (
    <Toast
      config={toastConfig}
      topOffset={useSafeAreaInsets().top + spacing.sm}
    />
  );
}

const useStyles = createStyles(colors => ({
  toast: {
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
}));
