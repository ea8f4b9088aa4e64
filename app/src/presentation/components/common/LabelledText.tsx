import { Column } from './Flex';
import { Text } from './Text';

/** A paragraph under a small heading. It renders nothing when `text` is empty. */
export function LabelledText({
  label,
  text,
}: {
  label: string;
  text: string;
}): React.ReactNode {
  return (
    text !== '' && (
      <Column gap="xs">
        <Text variant="captionBold" role="heading">
          {label}
        </Text>
        <Text color="secondaryText" selectable>
          {text}
        </Text>
      </Column>
    )
  );
}
