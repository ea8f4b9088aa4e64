import { Column, Row } from '../common/Flex';
import { Text } from '../common/Text';

export interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  titleAction?: React.ReactNode;
}

export function ScreenTitle({
  title,
  subtitle,
  titleAction,
}: ScreenTitleProps): React.JSX.Element {
  return (
    <Row>
      <Column fill gap="xs">
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle ? <Text color="secondaryText">{subtitle}</Text> : null}
      </Column>
      {titleAction}
    </Row>
  );
}
