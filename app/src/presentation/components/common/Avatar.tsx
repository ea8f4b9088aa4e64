import { getInitials } from '@featherline/contract/formatting/text';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { radius } from '../../theme/metrics';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  isSelected?: boolean;
}

export function Avatar({
  name,
  size = 44,
  isSelected,
}: AvatarProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        isSelected && styles.selected,
        { width: size, height: size },
      ]}
    >
      <Text
        variant="smallTitle"
        color={isSelected ? 'onPrimary' : 'primary'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  selected: { backgroundColor: colors.primary },
}));
