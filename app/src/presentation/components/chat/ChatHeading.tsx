import { COMPACT_MAX_FONT_SCALE } from '../../theme/metrics';
import { Column } from '../common/Flex';
import { Caption, Text } from '../common/Text';

export function ChatHeading(): React.JSX.Element {
  return (
    <Column fill gap="none">
      <Text
        variant="smallTitle"
        role="heading"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        Chat
      </Text>
      <Caption numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        Automated assistant
      </Caption>
    </Column>
  );
}
