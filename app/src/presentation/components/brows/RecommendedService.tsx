import {
  formatDuration,
  formatPrice,
} from '@featherline/contract/formatting/text';
import type { Service } from '@featherline/contract/services';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/metrics';
import { Column, Row } from '../common/Flex';
import { Caption, Text } from '../common/Text';

export function RecommendedService({
  service,
}: {
  service: Service;
}): React.JSX.Element {
  return (
    <Row accessible>
      <Column fill gap="none">
        <Text
          variant="bodyBold"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {service.name}
        </Text>
        <Caption maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatDuration(service.durationMin)} · Your artist sees this look
        </Caption>
      </Column>
      <Text variant="heading" color="primary">
        {formatPrice(service.priceCents)}
      </Text>
    </Row>
  );
}
