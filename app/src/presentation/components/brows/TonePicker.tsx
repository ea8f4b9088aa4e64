import {
  type BrowTone,
  browToneSchema,
} from '@featherline/contract/browTryOns';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { labelsByBrowTone } from '../../../domain/brows/labels';
import { cameraColors, hairColorsByTone } from '../../theme/browColors';
import { createStyles } from '../../theme/createStyles';
import { radius } from '../../theme/metrics';
import { Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const SWATCH_SIZE = 34;

interface TonePickerProps {
  tone: BrowTone;
  onChange: (tone: BrowTone) => void;
}

export function TonePicker({
  tone,
  onChange,
}: TonePickerProps): React.JSX.Element {
  const styles = useStyles();

  return (
    <Row role="radiogroup" aria-label="Tone" gap="none" justify="space-between">
      {browToneSchema.options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-label={labelsByBrowTone[option]}
          aria-checked={option === tone}
          onPress={() => onChange(option)}
        >
          <View
            style={[
              styles.swatch,
              option === tone && styles.selectedSwatch,
              { backgroundColor: hairColorsByTone[option].light },
            ]}
          >
            {option === tone && <Icon icon={Check} color="text" size={18} />}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: cameraColors.track,
  },
  selectedSwatch: { borderWidth: 2, borderColor: colors.primary },
}));
