import type { PropsWithChildren } from 'react';
import { Column, Row } from './Flex';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: React.ReactNode;
}

export function Section({
  title,
  action,
  children,
}: SectionProps): React.JSX.Element {
  return (
    <Column>
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
