import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colorsByTone, type Tone } from '../../theme/tones';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Notice({
  title,
  message,
  tone = 'info',
  icon = tone === 'info' ? Info : CircleAlert,
  children,
}: NoticeProps): React.JSX.Element {
  const { background, content } = colorsByTone[tone];
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <Card backgroundColor={background}>
      <Row align="flex-start">
        <Icon icon={icon} color={content} size={22} />
        <Column
          fill
          gap="xs"
          accessible
          role={tone === 'error' ? 'alert' : undefined}
        >
          {title && (
            <Text variant="bodyBold" color={content}>
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
