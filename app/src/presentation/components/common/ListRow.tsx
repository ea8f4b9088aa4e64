import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, spacing } from '../../theme/metrics';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  leading?: React.ReactNode;
  trailing?: React.ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
  disabled,
  onPress,
}: ListRowProps): React.JSX.Element {
  const content = (
    <Row style={styles.row}>
      {icon && <Icon icon={icon} color={isDestructive ? 'error' : 'primary'} />}
      {leading}
      <Column fill gap="none">
        <Text
          variant={subtitle ? 'bodyBold' : 'body'}
          color={isDestructive ? 'error' : 'text'}
        >
          {title}
        </Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      {trailing}
      {onPress && <Icon icon={ChevronRight} color="secondaryText" size={18} />}
    </Row>
  );

  return onPress ? (
    <Touchable disabled={disabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, paddingVertical: spacing.md },
});
