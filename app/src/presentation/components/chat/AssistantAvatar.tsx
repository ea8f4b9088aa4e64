import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { radius } from '../../theme/metrics';
import { BrandMark } from '../common/BrandMark';

export function AssistantAvatar({ size }: { size: number }): React.JSX.Element {
  return (
    <View style={[useStyles().avatar, { width: size, height: size }]}>
      <BrandMark width={size * 0.7} color="onBrand" />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
}));
