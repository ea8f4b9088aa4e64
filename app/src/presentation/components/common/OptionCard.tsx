import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { radius } from '../../theme/metrics';
import { Card } from './Card';
import { Row } from './Flex';
import { Icon } from './Icon';

interface OptionCardProps extends PropsWithChildren {
  isSelected: boolean;
  onSelect: () => void;
}

/** One choice of a radio group, as a card. */
export function OptionCard({
  isSelected,
  onSelect,
  children,
}: OptionCardProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Row>
        <Row fill>{children}</Row>
        <View
          style={[styles.indicator, isSelected && styles.selectedIndicator]}
        >
          {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { borderWidth: 1.5, borderColor: colors.surface },
  selectedCard: { borderColor: colors.primary },
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  selectedIndicator: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
