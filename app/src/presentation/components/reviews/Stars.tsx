import { formatCount } from '@featherline/contract/formatting/text';
import { MAX_STARS } from '@featherline/contract/reviews';
import Star from 'lucide-react-native/icons/star';
import { type FieldValues, useController } from 'react-hook-form';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { Caption } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { type FieldBinding, FieldError } from '../forms/FieldFrame';

const STAR_VALUES = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

export function Stars({ stars }: { stars: number }): React.JSX.Element {
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={`${stars} of ${MAX_STARS} stars`}
    >
      {STAR_VALUES.map(value => (
        <Icon key={value} icon={Star} size={18} isFilled={value <= stars} />
      ))}
    </Row>
  );
}

const DESCRIPTIONS = [
  'Tap a star',
  'Poor',
  'Fair',
  'Good',
  'Very good',
  'Wonderful',
];

export function StarsField<Values extends FieldValues>({
  control,
  name,
}: FieldBinding<Values, number>): React.JSX.Element {
  const { field, fieldState } = useController({ control, name });
  return (
    <Card>
      <Column align="center" gap="sm">
        <Row gap="xs" role="radiogroup" aria-label="Rating">
          {STAR_VALUES.map(value => (
            <Touchable
              key={value}
              role="radio"
              aria-label={formatCount(value, 'star')}
              aria-checked={value === field.value}
              onPress={() => field.onChange(value)}
            >
              <Icon
                icon={Star}
                size={MIN_TOUCH_SIZE}
                color={value <= field.value ? 'primary' : 'outline'}
                isFilled={value <= field.value}
              />
            </Touchable>
          ))}
        </Row>
        {fieldState.error ? (
          <FieldError message={fieldState.error.message} />
        ) : (
          <Caption>{DESCRIPTIONS[field.value]}</Caption>
        )}
      </Column>
    </Card>
  );
}
