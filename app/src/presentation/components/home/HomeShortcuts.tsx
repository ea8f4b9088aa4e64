import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { StyleSheet } from 'react-native';
import { useStartBooking } from '../../hooks/useBooking';
import { useIsOffline } from '../../hooks/useConnection';
import { useStudio } from '../../hooks/useStudio';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/metrics';
import { Card } from '../common/Card';
import { Row } from '../common/Flex';
import { IconCircle } from '../common/Icon';
import { Text } from '../common/Text';

interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function Shortcut({
  icon,
  label,
  disabled,
  onPress,
}: ShortcutProps): React.JSX.Element {
  return (
    <Card disabled={disabled} onPress={() => onPress()} style={styles.shortcut}>
      <IconCircle icon={icon} size={44} />
      <Text
        variant="captionBold"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Card>
  );
}

export function HomeShortcuts(): React.JSX.Element {
  const navigation = useNavigation();
  const { bookingOpen } = useStudio();
  const isOffline = useIsOffline();
  const startBooking = useStartBooking();

  return (
    <Row align="stretch">
      <Shortcut
        icon={CalendarPlus}
        label="Book"
        disabled={isOffline || !bookingOpen}
        onPress={startBooking}
      />
      <Shortcut
        icon={ScanFace}
        label="Try brows"
        onPress={() =>
          navigation.navigate('ClientTabs', { screen: 'TryBrows' })
        }
      />
      <Shortcut
        icon={MessageCircle}
        label="Chat"
        onPress={() => navigation.navigate('Chat')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
